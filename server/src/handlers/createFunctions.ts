import { mapValues, once } from 'es-toolkit';
import {
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import {
  setGlobalOptions,
  type GlobalOptions,
} from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { functionContract } from '../../../domain/contract';
import type { Context } from '../context';
import {
  handleChildEdit,
  handleProfileEdit,
} from '../services/family/clientEdits';
import { sendReminders } from '../services/notice/sendReminders';
import { runSync, SYNC_TIMEOUT_SECONDS } from '../services/sync/runSync';
import { handleCall } from './handleCall';

const MAX_INSTANCES = 10;

const SYNC_OPTIONS = {
  timeZone: 'Asia/Tashkent',
  timeoutSeconds: SYNC_TIMEOUT_SECONDS.full,
} as const;

/** Builds every Cloud Function. Discovery runs without settings, so the context is built on first use. */
export function createFunctions(
  buildContext: () => Context,
  options: GlobalOptions,
) {
  const getContext = once(buildContext);
  setGlobalOptions({
    memory: '512MiB',
    maxInstances: MAX_INSTANCES,
    ...options,
  });

  return {
    ...mapValues(functionContract, (_, name) =>
      onCall(request => handleCall(getContext(), name, request)),
    ),

    syncCrmPeriodically: onSchedule(
      { ...SYNC_OPTIONS, schedule: '*/10 * * * *' },
      () => runSync(getContext(), 'full'),
    ),
    auditCrmNightly: onSchedule(
      { ...SYNC_OPTIONS, schedule: '5 3 * * *' },
      () => runSync(getContext(), 'audit'),
    ),
    sendReminders: onSchedule('*/5 * * * *', () => sendReminders(getContext())),

    onChildWritten: onDocumentWritten('children/{childId}', ({ data }) =>
      handleChildEdit(getContext(), data?.before.data(), data?.after.data()),
    ),
    onUserUpdated: onDocumentUpdated('users/{userId}', ({ data, params }) =>
      handleProfileEdit(
        getContext(),
        params.userId,
        data?.before.data(),
        data?.after.data(),
      ),
    ),
  };
}
