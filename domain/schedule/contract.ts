import { z } from 'zod';
import { emptySchema } from '../contractSchemas';

export const scheduleContract = {
  syncCrm: { access: 'signedIn', input: emptySchema, output: z.void() },
} as const;
