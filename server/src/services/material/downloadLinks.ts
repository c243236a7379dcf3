import { z } from 'zod';
import { idSchema } from '../../../../domain/contractSchemas';
import { MINUTE_MS, type Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import { areSecretsEqual, signMessage } from '../../signing';

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

const querySchema = z.object({
  materialId: idSchema,
  expiresAt: z.coerce.number(),
  signature: z.string(),
});

function signDownload(context: Context, materialId: string, expiresAt: Instant): string {
  return signMessage(context.settings, 'materialFile', `${materialId}/${expiresAt}`);
}

export function createDownloadUrl(context: Context, materialId: string): string {
  const expiresAt = context.getNow() + LINK_LIFETIME_MS;
  const query = new URLSearchParams({
    materialId,
    expiresAt: String(expiresAt),
    signature: signDownload(context, materialId, expiresAt),
  });
  return `${context.settings.PUBLIC_URL}/materialFiles?${query}`;
}

/** Returns the material id in a download URL's `query`, or undefined if the URL is altered or expired. */
export function verifyDownloadQuery(context: Context, query: unknown): string | undefined {
  const result = querySchema.safeParse(query);
  if (!result.success) return undefined;
  const { materialId, expiresAt, signature } = result.data;
  const isAuthentic = areSecretsEqual(signature, signDownload(context, materialId, expiresAt));
  return isAuthentic && context.getNow() <= expiresAt ? materialId : undefined;
}
