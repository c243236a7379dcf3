import type { HttpHandler } from '../httpHandler';
import { answerClickCall } from './clickCallback';
import { answerPaymeCall } from './paymeCallback';

const MAX_BODY_BYTES = 64 * 1024;

/** Both providers expect HTTP 200 with JSON, also for an error. */
export const handlePaymentCallback: HttpHandler = async (context, request, response) => {
  // The platform does not parse Payme's `text/json`, and sets no `rawBody` on a request without a body.
  const bytes: Buffer | undefined = request.rawBody;
  const bodyText = bytes && bytes.length <= MAX_BODY_BYTES ? bytes.toString() : '';

  switch (request.path.replace(/\/$/, '')) {
    case '/payme':
      response.json(await answerPaymeCall(context, request, bodyText));
      break;
    case '/click':
      response.json(await answerClickCall(context, request, bodyText));
      break;
    default:
      response.sendStatus(404);
  }
};
