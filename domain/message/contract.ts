import { z } from 'zod';
import { idSchema, instantSchema } from '../contractSchemas';

/** Bounds the work of `validateMessageText`, which enforces the limit that users see. */
const MAX_INPUT_LENGTH = 100_000;

const threadKeySchema = z.object({ parentId: idSchema, teacherId: idSchema.nullable() });

const textFields = {
  text: z.string().max(MAX_INPUT_LENGTH),
  /** The idempotency key: a caller who repeats a call with the same input writes nothing. */
  requestId: idSchema,
};

export const messageContract = {
  sendMessage: {
    access: 'signedIn',
    input: threadKeySchema.extend(textFields),
    output: z.object({ messageId: idSchema }),
  },
  markThreadRead: {
    access: 'signedIn',
    /** `lastMessageAt` is the `createdAt` of the newest message that the caller has seen. */
    input: threadKeySchema.extend({ lastMessageAt: instantSchema }),
    output: z.void(),
  },
  sendAnnouncement: {
    access: ['teacher', 'staff'],
    /** Without `sessionId` the announcement goes to everyone, which only staff may do. */
    input: z.object({ ...textFields, sessionId: idSchema.nullish() }),
    output: z.void(),
  },
  reportMessage: { access: 'signedIn', input: z.object({ messageId: idSchema }), output: z.void() },
  resolveMessageReport: {
    access: ['staff'],
    input: z.object({ reportId: idSchema }),
    output: z.void(),
  },
} as const;
