import type {
  FunctionAccess,
  FunctionInput,
  FunctionName,
  FunctionOutput,
} from '../../../domain/contract';
import type { Context } from '../context';
import type { Caller } from '../services/auth/access';
import { requestCode } from '../services/auth/requestCode';
import { verifyCode } from '../services/auth/verifyCode';
import { bookClass } from '../services/booking/bookClass';
import { bookSeries, continueSeries } from '../services/booking/bookSeries';
import { cancelBooking, cancelSeries } from '../services/booking/cancelBooking';
import { deleteChild } from '../services/family/deleteChild';
import { issuePass } from '../services/pass/issuePass';
import { refreshForCaller } from '../services/sync/refreshForCaller';

export type CallableService<Name extends FunctionName> = (
  context: Context,
  input: FunctionInput<Name>,
  caller: FunctionAccess<Name> extends 'public' ? undefined : Caller,
) => Promise<FunctionOutput<Name>>;

/** The service behind each function of the contract. */
export const callableServices: {
  [Name in FunctionName]: CallableService<Name>;
} = {
  requestCode,
  verifyCode,
  deleteChild,
  syncCrm: refreshForCaller,
  bookClass,
  bookSeries,
  continueSeries,
  cancelBooking,
  cancelSeries,
  issuePass,
};
