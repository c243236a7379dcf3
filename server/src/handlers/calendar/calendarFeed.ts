import { Refusal } from '../../../../domain/refusal';
import { HOUR_MS } from '../../../../domain/time';
import { findSubscriber } from '../../services/calendar/calendarLinks';
import { buildFamilyCalendar } from '../../services/calendar/familyCalendar';
import { consumeRateLimit } from '../../services/rateLimit';
import type { HttpHandler } from '../httpHandler';

const FEED_LIMITS = [{ maxCount: 60, windowMs: HOUR_MS }];

/** A calendar app cannot sign in, so the token in the path is the only credential. */
export const handleCalendarFeed: HttpHandler = async (context, request, response) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
  const user = await findSubscriber(context, request.path);
  if (!user) {
    response.sendStatus(404);
    return;
  }
  try {
    await consumeRateLimit(context, `calendar-${user.id}`, FEED_LIMITS);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    response.set('Retry-After', String(error.retryAfterSeconds ?? 1)).sendStatus(429);
    return;
  }
  const calendarText = await buildFamilyCalendar(context, user);
  response.type('text/calendar').send(calendarText);
};
