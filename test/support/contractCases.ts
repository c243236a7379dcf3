import { randomUUID } from 'node:crypto';
import { without } from 'es-toolkit';
import { toInstant } from '../../domain/time';

export const SIGNED_IN_ACTORS = [
  'owner',
  'coparent',
  'carer',
  'revokedAdult',
  'invitee',
  'otherParent',
  'teacher',
  'otherTeacher',
  'staff',
  'demotedStaff',
];

const PARENTS = ['owner', 'coparent'];
const FAMILY = [...PARENTS, 'carer'];

const PUBLIC = { allowed: ['signedOut', ...SIGNED_IN_ACTORS] };
const OWN_ACCOUNT = { allowed: SIGNED_IN_ACTORS };
const OWN_CHILD = { allowed: PARENTS, reason: 'child_not_found' };
const OWN_BOOKING = { allowed: PARENTS, reason: 'booking_not_found' };
const OWN_SERIES = { allowed: PARENTS, reason: 'series_not_found' };
const OWN_THREAD = { allowed: [...PARENTS, 'teacher'], reason: 'thread_not_found' };
const OWN_CLASS = { allowed: ['teacher', 'staff'], reason: 'forbidden' };
const STAFF_ONLY = { allowed: ['staff'], reason: 'forbidden' };

const TEXT = { uz: 'Oʻyin', ru: 'Игра', en: 'Play' };

/**
 * Each function, who may call it, and a valid input built from the records of `ContractScenario`.
 * Every other actor must be refused with `reason`. In this order, the first allowed actor's calls all succeed.
 */
const CASE_ROWS = [
  ['requestCode', PUBLIC, () => ({ phone: '90 555-00-04', language: 'ru' })],
  ['verifyCode', PUBLIC, ({ pendingSignIn }) => pendingSignIn],
  ['syncCrm', OWN_ACCOUNT, () => ({})],

  [
    'inviteAdult',
    { allowed: without(SIGNED_IN_ACTORS, 'coparent', 'carer'), reason: 'forbidden' },
    () => ({ phone: '90 555-00-05', access: 'carer' }),
  ],
  [
    'acceptInvitation',
    { allowed: ['invitee'], reason: 'invitation_not_found' },
    ({ adultId }) => ({ adultId }),
  ],
  [
    'removeAdult',
    { allowed: ['owner', 'invitee'], reason: 'invitation_not_found' },
    ({ adultId }) => ({ adultId }),
  ],

  ['bookClass', OWN_CHILD, ({ childId, openClass }) => ({ childId, sessionId: openClass.id })],
  [
    'bookSeries',
    OWN_CHILD,
    ({ childId, openClass }) => ({ childId, sessionId: openClass.id, until: '2027-03-31' }),
  ],
  [
    'moveBooking',
    OWN_BOOKING,
    ({ weeklyBookingIds, laterClass }) => ({
      bookingId: weeklyBookingIds[0],
      sessionId: laterClass.id,
    }),
  ],
  [
    'cancelBooking',
    OWN_BOOKING,
    ({ weeklyBookingIds }) => ({ bookingId: weeklyBookingIds[1], isFreeExpected: true }),
  ],
  ['continueSeries', OWN_SERIES, ({ seriesId }) => ({ seriesId })],
  [
    'cancelSeries',
    OWN_SERIES,
    ({ seriesId }) => ({ seriesId, from: '2027-03-09', isFreeExpected: true }),
  ],
  ['leaveWaitlist', OWN_CHILD, ({ childId, fullClass }) => ({ childId, sessionId: fullClass.id })],
  [
    'joinWaitlist',
    OWN_CHILD,
    ({ siblingId, fullClass }) => ({ childId: siblingId, sessionId: fullClass.id }),
  ],

  ['createInvoice', OWN_CHILD, ({ siblingId }) => ({ childId: siblingId, packageId: 'package-8' })],
  [
    'cancelInvoice',
    { allowed: PARENTS, reason: 'invoice_not_found' },
    ({ pendingInvoice }) => ({ invoiceId: pendingInvoice.id }),
  ],
  ['refundInvoice', STAFF_ONLY, ({ paidInvoice }) => ({ invoiceId: paidInvoice.id })],
  ['resolveInvoiceFlag', STAFF_ONLY, ({ paidInvoice }) => ({ invoiceId: paidInvoice.id })],
  [
    'requestPurchase',
    OWN_CHILD,
    ({ siblingId }) => ({ childId: siblingId, packageId: 'package-8' }),
  ],
  [
    'completePurchaseRequest',
    STAFF_ONLY,
    ({ requestId }) => ({ requestId, note: 'Paid at the desk' }),
  ],

  ['issuePass', { ...OWN_CHILD, allowed: FAMILY }, ({ childId }) => ({ childId })],
  ['reportRunningLate', { ...OWN_BOOKING, allowed: FAMILY }, ({ bookingId }) => ({ bookingId })],
  ['checkPass', STAFF_ONLY, ({ passToken }) => ({ token: passToken })],
  ['checkIn', STAFF_ONLY, ({ bookingId }) => ({ bookingId })],
  [
    'markAttendance',
    OWN_CLASS,
    ({ todayClass, attendeeId }) => ({ sessionId: todayClass.id, attendeeId, status: 'missed' }),
  ],

  [
    'sendMessage',
    OWN_THREAD,
    ({ threadKey }) => ({ ...threadKey, text: 'Madina has a cold', requestId: randomUUID() }),
  ],
  [
    'markThreadRead',
    OWN_THREAD,
    ({ threadKey }) => ({ ...threadKey, lastMessageAt: toInstant('2027-03-01', '09:01') }),
  ],
  [
    'sendAnnouncement',
    OWN_CLASS,
    ({ todayClass }) => ({
      sessionId: todayClass.id,
      text: 'Bring an apron',
      requestId: randomUUID(),
    }),
  ],
  ['resolveMessageReport', STAFF_ONLY, ({ messageId }) => ({ reportId: messageId })],
  [
    'reportMessage',
    { allowed: PARENTS, reason: 'message_not_found' },
    ({ messageId }) => ({ messageId }),
  ],

  [
    'getMaterialLink',
    { allowed: [...PARENTS, 'teacher', 'staff'], reason: 'material_not_found' },
    ({ materialId }) => ({ materialId }),
  ],
  ['deleteMaterial', STAFF_ONLY, ({ materialId }) => ({ materialId })],

  [
    'saveProgram',
    STAFF_ONLY,
    () => ({
      kind: 'play',
      title: TEXT,
      body: TEXT,
      videoUrls: ['https://cdn.example/clip.mp4'],
      ageLevels: ['age-3-4'],
    }),
  ],
  ['saveContent', STAFF_ONLY, () => ({ ageLevelId: 'age-3-4', body: TEXT })],
  [
    'saveCenterInfo',
    STAFF_ONLY,
    () => ({
      name: 'Doira',
      phone: '71 000-00-00',
      website: 'https://doira.example',
      coordinates: '41.31, 69.28',
      addressText: TEXT,
    }),
  ],

  [
    'createCalendarLink',
    { allowed: without(SIGNED_IN_ACTORS, 'carer'), reason: 'forbidden' },
    () => ({}),
  ],
  ['revokeCalendarLink', OWN_ACCOUNT, () => ({})],

  [
    'deleteChild',
    { ...OWN_CHILD, allowed: ['owner'] },
    ({ siblingId }) => ({ childId: siblingId }),
  ],
  ['deleteAccount', OWN_ACCOUNT, () => ({ isConfirmed: true })],
];

export const CONTRACT_CASES = CASE_ROWS.map(([name, access, buildInput]) => ({
  name,
  ...access,
  actor: access.allowed[0],
  buildInput,
}));
