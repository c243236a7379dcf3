import { z } from 'zod';
import { daySchema, idSchema } from '../contractSchemas';
import type { SeriesResult } from './series';

/** False if the CRM did not answer; the next sync settles the request. */
const confirmationSchema = z.object({ isConfirmed: z.boolean() });

/** Pass true if the user was told that cancelling is free; a late cancellation is then refused. */
const isFreeExpectedSchema = z.boolean().nullish();

const seriesOutputSchema = confirmationSchema.extend({
  seriesId: idSchema,
  booked: z.custom<SeriesResult['booked']>(),
  skipped: z.custom<SeriesResult['skipped']>(),
});

const childAndClassSchema = z.object({ childId: idSchema, sessionId: idSchema });

const bookingOutputSchema = confirmationSchema.extend({
  bookingId: idSchema,
  needsRenewal: z.boolean(),
});

export const bookingContract = {
  bookClass: { access: 'signedIn', input: childAndClassSchema, output: bookingOutputSchema },
  moveBooking: {
    access: 'signedIn',
    input: z.object({ bookingId: idSchema, sessionId: idSchema }),
    output: bookingOutputSchema,
  },
  joinWaitlist: { access: 'signedIn', input: childAndClassSchema, output: z.void() },
  leaveWaitlist: { access: 'signedIn', input: childAndClassSchema, output: z.void() },
  bookSeries: {
    access: 'signedIn',
    input: childAndClassSchema.extend({ until: daySchema.nullish() }),
    output: seriesOutputSchema,
  },
  continueSeries: {
    access: 'signedIn',
    input: z.object({ seriesId: idSchema }),
    output: seriesOutputSchema,
  },
  cancelBooking: {
    access: 'signedIn',
    input: z.object({ bookingId: idSchema, isFreeExpected: isFreeExpectedSchema }),
    output: confirmationSchema,
  },
  cancelSeries: {
    access: 'signedIn',
    input: z.object({ seriesId: idSchema, from: daySchema, isFreeExpected: isFreeExpectedSchema }),
    output: confirmationSchema,
  },
} as const;
