import { z } from 'zod';
import { languageSchema } from '../contractSchemas';

const typedTextSchema = z.string().max(40);

export const authContract = {
  requestCode: {
    access: 'public',
    input: z.object({ phone: typedTextSchema, language: languageSchema.nullish() }),
    output: z.object({ resendAfterSeconds: z.number() }),
  },
  verifyCode: {
    access: 'public',
    input: z.object({ phone: typedTextSchema, code: typedTextSchema }),
    output: z.object({ token: z.string() }),
  },
} as const;
