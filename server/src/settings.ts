import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const urlSchema = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''));
const textSchema = z.string().trim().min(1);
const countSchema = z.coerce.number().int().nonnegative();

const secretsSchema = z.object({
  SIGNING_KEY: textSchema.min(32),
  CRM_TOKEN: textSchema,
  SMS_TOKEN: textSchema,
  PAYME_KEY: textSchema.optional(),
  CLICK_SECRET_KEY: textSchema.optional(),
});

const settingsSchema = secretsSchema.extend({
  PUBLIC_URL: urlSchema,
  CRM_URL: urlSchema,
  CRM_TIMEOUT_MS: countSchema.min(1).default(8000),
  SCHEDULE_PULL_REUSE_MS: countSchema.default(30_000),
  SMS_URL: urlSchema,
  SMS_HOURLY_BUDGET: countSchema.default(200),
  SMS_FOREIGN_HOURLY_BUDGET: countSchema.default(10),
  PAYME_MERCHANT_ID: textSchema.optional(),
  PAYME_LOGIN: textSchema.default('Paycom'),
  PAYME_ACCOUNT_FIELD: textSchema.default('order_id'),
  PAYME_CHECKOUT_URL: urlSchema.default('https://checkout.paycom.uz'),
  PAYME_HELD_ERROR_CODE: z.coerce.number().int().negative().default(-31099),
  PAYME_IKPU_CODE: textSchema.optional(),
  PAYME_PACKAGE_CODE: textSchema.optional(),
  PAYME_VAT_PERCENT: countSchema.max(100).optional(),
  CLICK_SERVICE_ID: textSchema.optional(),
  CLICK_MERCHANT_ID: textSchema.optional(),
  CLICK_MERCHANT_USER_ID: textSchema.optional(),
  CLICK_CHECKOUT_URL: urlSchema.default('https://my.click.uz/services/pay'),
  CLICK_API_URL: urlSchema.default('https://api.click.uz/v2/merchant'),
});

/** server/.env.example describes each setting. */
export type Settings = z.infer<typeof settingsSchema>;

export const SECRET_NAMES = Object.keys(secretsSchema.shape);
export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** Settings in which the optional `Name`s have values. */
export type SettingsWith<Name extends keyof Settings> = Settings & {
  [Key in Name]: NonNullable<Settings[Key]>;
};

function isBlank(value: unknown): boolean {
  return typeof value === 'string' && value.trim() === '';
}

/** Throws an error that names every missing or invalid setting, without its value. */
export function readSettings(environment: Record<string, unknown>): Settings {
  const result = settingsSchema.safeParse(omitBy(environment, isBlank));
  if (result.success) return result.data;
  const names = result.error.issues.map(issue => issue.path.join('.'));
  throw new Error(`Missing or invalid settings: ${names.join(', ')}`);
}

export function findMissingSettings(
  settings: Settings,
  names: readonly (keyof Settings)[],
): string[] {
  return names.filter(name => settings[name] === undefined);
}

export function hasSettings<Name extends keyof Settings>(
  settings: Settings,
  names: readonly Name[],
): settings is SettingsWith<Name> {
  return findMissingSettings(settings, names).length === 0;
}
