import { z } from 'zod';
import { emptySchema } from '../contractSchemas';

export const centerContract = {
  saveProgram: { access: ['staff'], input: emptySchema, output: z.void() },
  saveContent: { access: ['staff'], input: emptySchema, output: z.void() },
  saveCenterInfo: { access: ['staff'], input: emptySchema, output: z.void() },
} as const;
