import { mapValues, once } from 'es-toolkit';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { functionContract } from '../../../domain/contract';
import { FILE_TRANSFER_TIMEOUT_SECONDS } from '../../../domain/material/material';
import type { Context } from '../context';
import { handleChildEdit, handleProfileEdit } from '../services/family/clientEdits';
import { sendReminders } from '../services/notice/sendReminders';
import { handleInvoiceChange } from '../services/payment/invoiceChanges';
import { retryReversals } from '../services/payment/reversals';
import { runSync, SYNC_TIMEOUT_SECONDS } from '../services/sync/runSync';
import { recomputeFeedback } from '../services/teacher/feedbackSummary';
import { guardCallable } from './guardCallable';
import { handleCall } from './handleCall';
import { httpHandlers } from './httpHandlers';

const MAX_INSTANCES = 10;

const SYNC_OPTIONS = {
  timeZone: 'Asia/Tashkent',
  timeoutSeconds: SYNC_TIMEOUT_SECONDS.full,
} as const;

/** Builds every Cloud Function. Discovery runs without settings, so the context is built on first use. */
export function createFunctions(buildContext: () => Context, options: GlobalOptions) {
  const getContext = once(buildContext);
  setGlobalOptions({ memory: '512MiB', maxInstances: MAX_INSTANCES, ...options });

  return {
    ...mapValues(functionContract, (_, name) =>
      guardCallable(onCall(request => handleCall(getContext(), name, request))),
    ),

    ...mapValues(httpHandlers, (handler, name) =>
      onRequest(
        name === 'materialFiles' ? { timeoutSeconds: FILE_TRANSFER_TIMEOUT_SECONDS } : {},
        (request, response) => handler(getContext(), request, response),
      ),
    ),

    retryClickReversals: onSchedule('*/10 * * * *', () => retryReversals(getContext())),
    syncCrmPeriodically: onSchedule({ ...SYNC_OPTIONS, schedule: '*/10 * * * *' }, () =>
      runSync(getContext(), 'full'),
    ),
    auditCrmNightly: onSchedule(
      // The audit holds every stored document beside its CRM row.
      { ...SYNC_OPTIONS, schedule: '5 3 * * *', memory: '1GiB' },
      () => runSync(getContext(), 'audit'),
    ),
    sendReminders: onSchedule('*/5 * * * *', () => sendReminders(getContext())),

    onChildWritten: onDocumentWritten('children/{childId}', ({ data, params }) =>
      handleChildEdit(getContext(), params.childId, data?.before.data(), data?.after.data()),
    ),
    onReviewWritten: onDocumentWritten(
      { document: 'reviews/{reviewId}', retry: true },
      ({ data }) => recomputeFeedback(getContext(), data?.after.data() ?? data?.before.data()),
    ),
    onInvoiceUpdated: onDocumentUpdated('invoices/{invoiceId}', ({ data, params }) =>
      handleInvoiceChange(getContext(), params.invoiceId, data?.before.data(), data?.after.data()),
    ),
    onUserUpdated: onDocumentUpdated('users/{userId}', ({ data, params }) =>
      handleProfileEdit(getContext(), params.userId, data?.before.data(), data?.after.data()),
    ),
  };
}
