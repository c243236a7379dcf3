import { z } from 'zod';
import type { Role } from './auth/user';
import { LANGUAGES } from './language';

/** Who can call a function: anyone, any signed-in user, or the listed roles. */
export type Access = 'public' | 'signedIn' | readonly Role[];

export interface FunctionDefinition {
  access: Access;
  input: z.ZodType;
  output: z.ZodType;
}

// Excludes "/" and the "__name__" form, which Firestore reserves.
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
export const daySchema = z.iso.date();
export const instantSchema = z.number();
export const languageSchema = z.enum(LANGUAGES);
export const emptySchema = z.object({});
