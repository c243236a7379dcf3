import { z } from 'zod';
import { idSchema } from '../contractSchemas';
import { ATTENDANCE_STATUSES } from './roster';

export const teacherContract = {
  markAttendance: {
    access: ['teacher', 'staff'],
    input: z.object({
      sessionId: idSchema,
      attendeeId: idSchema,
      status: z.enum(ATTENDANCE_STATUSES),
    }),
    output: z.object({ isConfirmed: z.boolean() }),
  },
  reportRunningLate: {
    access: 'signedIn',
    input: z.object({ bookingId: idSchema }),
    output: z.void(),
  },
} as const;
