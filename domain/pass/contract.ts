import { z } from 'zod';
import { idSchema, instantSchema } from '../contractSchemas';
import type { PassCheck } from './passCheck';

export const passContract = {
  issuePass: {
    access: 'signedIn',
    input: z.object({ childId: idSchema }),
    output: z.object({ token: z.string(), expiresAt: instantSchema }),
  },
  checkPass: {
    access: ['staff'],
    // The longest text that a QR code holds, so that any scanned code gets a verdict.
    input: z.object({ token: z.string().max(7089) }),
    output: z.custom<PassCheck>(),
  },
  checkIn: {
    access: ['staff'],
    input: z.object({ bookingId: idSchema }),
    output: z.object({ isConfirmed: z.boolean() }),
  },
} as const;
