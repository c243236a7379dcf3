import { z } from 'zod';
import { emptySchema } from '../contractSchemas';

export const messageContract = {
  sendMessage: { access: 'signedIn', input: emptySchema, output: z.void() },
  markThreadRead: { access: 'signedIn', input: emptySchema, output: z.void() },
  sendAnnouncement: {
    access: ['teacher', 'staff'],
    input: emptySchema,
    output: z.void(),
  },
  reportMessage: { access: 'signedIn', input: emptySchema, output: z.void() },
  resolveMessageReport: {
    access: ['staff'],
    input: emptySchema,
    output: z.void(),
  },
} as const;
