import { z } from 'zod';
import { idSchema } from '../contractSchemas';

const materialIdSchema = z.object({ materialId: idSchema });

export const materialContract = {
  getMaterialLink: {
    access: 'signedIn',
    input: materialIdSchema,
    output: z.object({ url: z.string() }),
  },
  deleteMaterial: { access: ['staff'], input: materialIdSchema, output: z.void() },
} as const;
