import { z } from 'zod';

const urlSchema = z
  .url({ protocol: /^https?$/ })
  .transform(url => url.replace(/\/+$/, ''));
const textSchema = z.string().trim().min(1);
const countSchema = z.coerce.number().int().nonnegative();

const secretsSchema = z.object({
  SIGNING_KEY: textSchema.min(32),
  CRM_TOKEN: textSchema,
  SMS_TOKEN: textSchema,
});

const settingsSchema = secretsSchema.extend({
  PUBLIC_URL: urlSchema,
  CRM_URL: urlSchema,
  CRM_TIMEOUT_MS: countSchema.min(1).default(8000),
  SCHEDULE_PULL_REUSE_MS: countSchema.default(30_000),
  SMS_URL: urlSchema,
  SMS_HOURLY_BUDGET: countSchema.default(200),
  SMS_FOREIGN_HOURLY_BUDGET: countSchema.default(10),
});

/** server/.env.example describes each setting. */
export type Settings = z.infer<typeof settingsSchema>;

export const SECRET_NAMES = Object.keys(secretsSchema.shape);
export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** Throws an error that names every missing or invalid setting, without its value. */
export function readSettings(environment: Record<string, unknown>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const names = result.error.issues.map(issue => issue.path.join('.'));
  throw new Error(`Missing or invalid settings: ${names.join(', ')}`);
}
