import { HttpsError } from 'firebase-functions/https';
import { handleCall } from '../../server/src/handlers/handleCall';
import { getTestUrls } from './stackCenter';

async function readAuthClaims(center, request) {
  const idToken = request.headers().authorization?.replace('Bearer ', '');
  if (!idToken) return undefined;
  const token = await center.context.auth.verifyIdToken(idToken);
  return { uid: token.uid, token };
}

/** Returns the response of the callable protocol, as options for `route.fulfill`. */
async function answerCall(center, request) {
  const functionName = request.url().split('/').at(-1);
  try {
    const result = await handleCall(center.context, functionName, {
      auth: await readAuthClaims(center, request),
      data: request.postDataJSON().data,
    });
    return { json: { result: result ?? null } };
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return { status: error.httpErrorCode.status, json: { error } };
  }
}

/**
 * Starts the clock of `browserContext` at `center.now`. The Functions emulator follows the system
 * clock, so the app's calls are answered by the same handlers in this process instead.
 */
export async function applyFixedClock(browserContext, center) {
  await browserContext.clock.setSystemTime(center.now);
  await browserContext.route(`${getTestUrls().functionsUrl}/*`, async route =>
    route.fulfill(await answerCall(center, route.request())),
  );
}
