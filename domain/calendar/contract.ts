import { z } from 'zod';
import { emptySchema } from '../contractSchemas';

export const calendarContract = {
  createCalendarLink: {
    access: 'signedIn',
    input: emptySchema,
    output: z.object({ url: z.string() }),
  },
  revokeCalendarLink: { access: 'signedIn', input: emptySchema, output: z.void() },
} as const;
