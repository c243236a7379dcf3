import { SAMPLE_CATALOG } from '../../../dev/sample/catalog';
import { DAY_MS } from '../../../domain/time';
import {
  buildBooking,
  buildChild,
  buildMembership,
  buildSession,
  MONDAY_MORNING,
} from '../../support/entities';

const NOW = MONDAY_MORNING;
const OWNED = { parentId: 'parent1', childId: 'child1', createdAt: NOW };
const CONTACT = { contactName: 'Dilnoza', contactPhone: '+998901110001', childName: 'Madina' };
const THREAD_KEY = { parentId: 'parent1', teacherId: null };

const toLocalizedText = en => ({ en, ru: '', uz: '' });

export const SESSION = buildSession();
export const BOOKING = buildBooking(SESSION, { seriesId: 'series1' });
export const VISIT = buildBooking(
  buildSession({ day: '2027-03-01', time: '08:00', title: 'Clay Studio' }),
  { status: 'attended' },
);

const MEMBERSHIP = buildMembership();
const INVOICE = {
  ...OWNED,
  ...CONTACT,
  id: '100042',
  membershipPackageId: 'package-8',
  packageTitle: 'Regular 8',
  classes: 8,
  validDays: 60,
  amount: 1_200_000,
  status: 'pending',
  provider: null,
  holdExpiresAt: null,
  receiptUrl: null,
  refundReceiptUrl: null,
  flags: [],
  expiresAt: NOW + DAY_MS,
  paidAt: null,
  refundedAt: null,
};
const REQUEST = {
  ...OWNED,
  ...CONTACT,
  id: 'request1',
  packageId: 'package-24',
  packageTitle: 'Season 24',
  price: 3_120_000,
  status: 'open',
  staffNote: null,
};
const MESSAGE = {
  ...THREAD_KEY,
  id: 'message1',
  side: 'center',
  authorId: 'staff1',
  authorName: 'Nargiza',
  text: 'See you tomorrow',
  announcedClass: null,
  createdAt: NOW,
};

export function buildSignInValues(role = 'parent') {
  const profile = {
    id: 'parent1',
    familyId: 'parent1',
    role,
    isCarer: false,
    name: 'Dilnoza',
    phone: '+998901110001',
    language: 'en',
  };
  return { watchUid: 'parent1', watchProfile: profile, watchReachability: true };
}

/** What each watch of the backend delivers for one family with one of everything. */
export const FILLED_VALUES = {
  watchCatalog: SAMPLE_CATALOG,
  watchPackages: SAMPLE_CATALOG.packages,
  watchSyncStatus: { syncedAt: NOW, scheduleSyncedAt: NOW },
  watchDaySessions: [
    SESSION,
    buildSession({ time: '12:00', title: 'Tiny Orchestra', teacherId: 'parent1' }),
  ],
  watchSession: SESSION,
  watchChildren: [buildChild({ notes: 'Allergic to nuts' })],
  watchFamilyAdults: [
    {
      id: 'adult1',
      parentId: 'parent1',
      phone: '+998901110002',
      access: 'carer',
      expiresAt: NOW + DAY_MS,
    },
  ],
  watchOwnInvitations: [],
  watchChildActivities: [
    {
      id: 'child1',
      bookings: { [VISIT.id]: VISIT, [BOOKING.id]: BOOKING },
      memberships: { [MEMBERSHIP.id]: MEMBERSHIP },
    },
  ],
  watchBookingsFrom: [VISIT, BOOKING],
  watchSeries: [
    {
      ...OWNED,
      id: 'series1',
      title: 'Doira Rhythms',
      programId: 'music',
      weekday: 2,
      time: '10:00',
      until: '2027-03-31',
      status: 'active',
    },
  ],
  watchWaitlistEntries: [{ ...OWNED, id: 'child1_full', sessionId: 'full', ticket: 'ticket1' }],
  watchPasses: [{ ...OWNED, id: 'child1', token: '1234567890', expiresAt: NOW + DAY_MS }],
  watchNotices: [
    {
      ...OWNED,
      id: 'notice1',
      kind: 'reminder',
      sessionId: SESSION.id,
      title: SESSION.title,
      start: SESSION.start,
    },
  ],
  watchOwnReviews: [],
  watchInvoice: INVOICE,
  watchFamilyInvoices: [INVOICE],
  watchFamilyRequests: [REQUEST],
  watchOpenRequests: [REQUEST],
  watchPaidInvoices: [],
  watchFlaggedInvoices: [],
  watchUnrecordedInvoices: [],
  watchRoster: {
    attendees: { crm1: { name: 'Aziz', ageInMonths: 40, isFirstVisit: true, childId: null } },
    statuses: { crm1: 'booked' },
  },
  watchMaterials: [
    {
      id: 'material1',
      sessionId: SESSION.id,
      authorId: 'parent1',
      title: 'Song sheet',
      url: 'https://example.com/song',
      createdAt: NOW,
    },
  ],
  watchTeacherSummary: {
    earningsByMonth: { '2027-03': 150_000 },
    teacherStars: [0, 0, 0, 2, 1],
    lessonStars: [0, 0, 0, 0, 3],
  },
  watchAccruals: [{ id: 'accrual1', title: 'Doira Rhythms', amount: 150_000, accruedAt: NOW }],
  watchFeedback: [
    { id: 'review1', teacherStars: 5, lessonStars: 4, comment: 'Rahmat!', createdAt: NOW },
  ],
  watchPrograms: [
    {
      id: 'music',
      kind: 'music',
      title: toLocalizedText('First rhythms'),
      body: toLocalizedText('We drum.'),
      videoUrls: ['https://example.com/a.mp4'],
      ageLevels: ['age-3-4'],
    },
  ],
  watchContents: [{ id: 'philosophy', body: toLocalizedText('Children learn by playing.') }],
  watchCenterInfo: {
    name: 'Doira',
    phone: '+998712000000',
    website: 'https://example.com',
    lat: 41.31,
    lng: 69.28,
    addressText: toLocalizedText('12 Navoi Street'),
  },
  watchCalendarLink: { id: 'parent1', token: 'token1', url: 'https://example.com/calendar/token1' },
  watchThreads: [
    {
      ...THREAD_KEY,
      id: 'thread1',
      parentName: 'Dilnoza',
      childNames: ['Madina'],
      teacherName: '',
      lastMessage: MESSAGE,
      lastMessageAt: NOW,
      unreadCounts: { family: 1, center: 0 },
    },
  ],
  watchUnreadThreads: [],
  watchMessages: [MESSAGE],
  watchAnnouncements: [
    { id: 'announcement1', authorId: 'staff1', text: 'Closed for Navruz', createdAt: NOW },
  ],
  watchMessageReports: [
    {
      ...MESSAGE,
      parentName: 'Dilnoza',
      sentAt: NOW,
      reporterId: 'parent1',
      reporterName: 'Dilnoza',
      status: 'open',
    },
  ],
};
