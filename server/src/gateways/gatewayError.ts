import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

function describeCause(cause: unknown): string {
  if (isAxiosError(cause)) {
    return cause.response ? `HTTP ${cause.response.status}` : String(cause.code);
  }
  if (cause instanceof ZodError) {
    const issues = cause.issues
      .slice(0, 5)
      .map(issue => `${issue.path.join('.')}: ${issue.message}`);
    return `invalid response (${issues.join('; ')})`;
  }
  return String(cause);
}

/**
 * A call to an outside service whose outcome is unknown. It keeps only a description
 * of `cause`, because an axios error holds the token and the request body.
 */
export class GatewayError extends Error {
  override readonly name = 'GatewayError';

  constructor(operation: string, cause: unknown) {
    super(`${operation} failed: ${describeCause(cause)}`);
  }
}

/** Resolves to the `GatewayError` instead of rejecting with it. Other errors still reject. */
export async function catchGatewayError<T>(call: Promise<T>): Promise<T | GatewayError> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof GatewayError) return error;
    throw error;
  }
}
