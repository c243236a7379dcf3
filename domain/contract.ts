import type { z } from 'zod';
import { authContract } from './auth/contract';
import { bookingContract } from './booking/contract';
import { calendarContract } from './calendar/contract';
import { centerContract } from './center/contract';
import type { FunctionDefinition } from './contractSchemas';
import { familyContract } from './family/contract';
import { materialContract } from './material/contract';
import { messageContract } from './message/contract';
import { passContract } from './pass/contract';
import { paymentContract } from './payment/contract';
import { scheduleContract } from './schedule/contract';
import { teacherContract } from './teacher/contract';

/** Every callable function. The app imports only the types, which keeps zod out of its bundle. */
export const functionContract = {
  ...authContract,
  ...familyContract,
  ...scheduleContract,
  ...bookingContract,
  ...passContract,
  ...teacherContract,
  ...messageContract,
  ...calendarContract,
  ...materialContract,
  ...centerContract,
  ...paymentContract,
} satisfies Record<string, FunctionDefinition>;

type Contract = typeof functionContract;

export type FunctionName = keyof Contract;
export type FunctionAccess<Name extends FunctionName> = Contract[Name]['access'];
export type FunctionInput<Name extends FunctionName> = z.infer<Contract[Name]['input']>;
export type FunctionOutput<Name extends FunctionName> = z.infer<Contract[Name]['output']>;
