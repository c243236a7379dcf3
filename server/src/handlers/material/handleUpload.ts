import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { Refusal, type RefusalDetails, type RefusalReason } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { authorizeCaller, type AuthClaims } from '../../services/auth/access';
import { addMaterialFile } from '../../services/material/addMaterialFile';
import type { HttpHandler } from '../httpHandler';
import { parseUpload } from './parseUpload';

const STATUS_CODES: Partial<Record<RefusalReason, number>> = {
  signed_out: 401,
  forbidden: 403,
  class_not_found: 404,
  file_too_large: 413,
  too_many_requests: 429,
};

/** Returns undefined if the request has no valid ID token. */
async function verifyBearerToken(
  context: Context,
  request: Request,
): Promise<AuthClaims | undefined> {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  if (!idToken) return undefined;
  try {
    const token = await context.auth.verifyIdToken(idToken);
    return { uid: token.uid, token };
  } catch (error) {
    if (error instanceof FirebaseAuthError) return undefined;
    throw error;
  }
}

/** Answers 204, or an error status with `RefusalDetails` as JSON. */
export const handleUpload: HttpHandler = async (context, request, response) => {
  try {
    const auth = await verifyBearerToken(context, request);
    const caller = await authorizeCaller(context, auth, ['teacher', 'staff']);
    await addMaterialFile(context, await parseUpload(request), caller);
    response.sendStatus(204);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { reason, retryAfterSeconds } = error;
    response
      .status(STATUS_CODES[reason] ?? 400)
      .json({ reason, retryAfterSeconds } satisfies RefusalDetails);
  }
};
