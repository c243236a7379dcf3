import type {
  FunctionAccess,
  FunctionInput,
  FunctionName,
  FunctionOutput,
} from '../../../domain/contract';
import type { Context } from '../context';
import type { Caller } from '../services/auth/access';
import { deleteAccount } from '../services/auth/deleteAccount';
import { requestCode } from '../services/auth/requestCode';
import { verifyCode } from '../services/auth/verifyCode';
import { bookClass } from '../services/booking/bookClass';
import { bookSeries, continueSeries } from '../services/booking/bookSeries';
import { cancelBooking, cancelSeries } from '../services/booking/cancelBooking';
import { moveBooking } from '../services/booking/moveBooking';
import { createCalendarLink, revokeCalendarLink } from '../services/calendar/calendarLinks';
import { saveCenterInfo, saveContent, saveProgram } from '../services/center/saveContent';
import { deleteChild } from '../services/family/deleteChild';
import { acceptInvitation, inviteAdult, removeAdult } from '../services/family/invitations';
import { deleteMaterial } from '../services/material/deleteMaterial';
import { getMaterialLink } from '../services/material/getMaterialLink';
import { markThreadRead } from '../services/message/markThreadRead';
import { reportMessage, resolveMessageReport } from '../services/message/messageReports';
import { sendAnnouncement } from '../services/message/sendAnnouncement';
import { sendMessage } from '../services/message/sendMessage';
import { checkIn } from '../services/pass/checkIn';
import { checkPass } from '../services/pass/checkPass';
import { issuePass } from '../services/pass/issuePass';
import { cancelInvoice } from '../services/payment/cancelInvoice';
import { createInvoice } from '../services/payment/createInvoice';
import { resolveInvoiceFlag } from '../services/payment/invoiceFlags';
import { completePurchaseRequest, requestPurchase } from '../services/payment/purchaseRequests';
import { refundInvoice } from '../services/payment/refundInvoice';
import { refreshForCaller } from '../services/sync/refreshForCaller';
import { markAttendance } from '../services/teacher/markAttendance';
import { reportRunningLate } from '../services/teacher/reportRunningLate';
import { joinWaitlist, leaveWaitlist } from '../services/waitlist/waitlistEntries';

export type CallableService<Name extends FunctionName> = (
  context: Context,
  input: FunctionInput<Name>,
  caller: FunctionAccess<Name> extends 'public' ? undefined : Caller,
) => Promise<FunctionOutput<Name>>;

/** The service behind each function of the contract. */
export const callableServices: { [Name in FunctionName]: CallableService<Name> } = {
  requestCode,
  verifyCode,
  deleteChild,
  inviteAdult,
  acceptInvitation,
  removeAdult,
  deleteAccount,
  syncCrm: refreshForCaller,
  bookClass,
  bookSeries,
  continueSeries,
  cancelBooking,
  cancelSeries,
  moveBooking,
  joinWaitlist,
  leaveWaitlist,
  issuePass,
  checkPass,
  checkIn,
  markAttendance,
  reportRunningLate,
  createInvoice,
  cancelInvoice,
  refundInvoice,
  resolveInvoiceFlag,
  requestPurchase,
  completePurchaseRequest,
  saveProgram,
  saveContent,
  saveCenterInfo,
  getMaterialLink,
  deleteMaterial,
  createCalendarLink,
  revokeCalendarLink,
  sendMessage,
  markThreadRead,
  sendAnnouncement,
  reportMessage,
  resolveMessageReport,
};
