import { z } from 'zod';
import { idSchema } from '../contractSchemas';

export const familyContract = {
  deleteChild: {
    access: 'signedIn',
    input: z.object({ childId: idSchema }),
    output: z.void(),
  },
} as const;
