import { z } from 'zod';
import { idSchema } from '../contractSchemas';
import { ADULT_ACCESS_LEVELS } from './familyAdult';

const adultIdSchema = z.object({ adultId: idSchema });

export const familyContract = {
  deleteChild: { access: 'signedIn', input: z.object({ childId: idSchema }), output: z.void() },
  inviteAdult: {
    access: 'signedIn',
    input: z.object({ phone: z.string().max(40), access: z.enum(ADULT_ACCESS_LEVELS) }),
    output: adultIdSchema,
  },
  acceptInvitation: { access: 'signedIn', input: adultIdSchema, output: z.void() },
  /** The owner revokes with it; the other adult declines or leaves. */
  removeAdult: { access: 'signedIn', input: adultIdSchema, output: z.void() },
  deleteAccount: {
    access: 'signedIn',
    input: z.object({ isConfirmed: z.literal(true) }),
    output: z.void(),
  },
} as const;
