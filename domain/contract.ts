import type { z } from 'zod';
import { authContract } from './auth/contract';
import { bookingContract } from './booking/contract';
import type { FunctionDefinition } from './contractSchemas';
import { familyContract } from './family/contract';
import { passContract } from './pass/contract';
import { scheduleContract } from './schedule/contract';

/** Every callable function. The app imports only the types, which keeps zod out of its bundle. */
export const functionContract = {
  ...authContract,
  ...familyContract,
  ...scheduleContract,
  ...bookingContract,
  ...passContract,
} satisfies Record<string, FunctionDefinition>;

type Contract = typeof functionContract;

export type FunctionName = keyof Contract;
export type FunctionAccess<Name extends FunctionName> =
  Contract[Name]['access'];
export type FunctionInput<Name extends FunctionName> = z.infer<
  Contract[Name]['input']
>;
export type FunctionOutput<Name extends FunctionName> = z.infer<
  Contract[Name]['output']
>;
