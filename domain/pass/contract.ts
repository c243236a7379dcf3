import { z } from 'zod';
import { idSchema, instantSchema } from '../contractSchemas';

export const passContract = {
  issuePass: {
    access: 'signedIn',
    input: z.object({ childId: idSchema }),
    output: z.object({ token: z.string(), expiresAt: instantSchema }),
  },
} as const;
