import { without } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDocsFromServer,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import { listDeclaredCollections } from '../support/declaredCollections';
import {
  ACCOUNTS,
  ACTORS,
  buildAccountUser,
  CHILD,
  MATERIAL,
  NOW,
  REVIEW,
  UPCOMING_BOOKING,
  VISIT,
} from '../support/rulesFixtures';
import { getVerdict, setUpRules } from '../support/rulesTests';

const SIGNED_IN = without(ACTORS, 'signedOut', 'noRole');
const OWNER = ['owner'];
const PARENTS = ['owner', 'coparent'];
const FAMILY = [...PARENTS, 'carer'];
const TEACHER = ['teacher'];
const STAFF = ['staff'];

const READ_BY_SIGNED_IN = { read: SIGNED_IN, listAll: SIGNED_IN };
const SERVER_ONLY = {};

/**
 * Who is allowed each operation on a document of the owner's family or the teacher's class.
 * Every other actor, and every operation that a row omits, must be denied. `read` stands for
 * `get` and `list`; `list` filters by the document's owners and `listAll` has no filter.
 */
const ACCESS_TABLE = {
  users: { get: OWNER, update: OWNER },
  children: { read: PARENTS, create: OWNER, update: OWNER },
  familyAdults: { read: PARENTS },
  calendarLinks: { get: OWNER },

  bookings: { read: FAMILY },
  passes: { read: FAMILY },
  series: { read: PARENTS },
  waitlistEntries: { read: PARENTS },
  memberships: { read: PARENTS },
  childActivities: { read: PARENTS },
  notices: { read: PARENTS },
  invoices: { read: [...PARENTS, ...STAFF], listAll: STAFF },
  purchaseRequests: { read: [...PARENTS, ...STAFF], listAll: STAFF },

  reviews: {
    read: [...PARENTS, ...TEACHER, ...STAFF],
    listAll: STAFF,
    create: OWNER,
    update: OWNER,
  },
  materials: {
    read: [...PARENTS, ...TEACHER, ...STAFF],
    listAll: STAFF,
    create: TEACHER,
    update: TEACHER,
  },
  rosters: { get: [...TEACHER, ...STAFF], list: STAFF, listAll: STAFF },
  accruals: { read: TEACHER },
  teacherSummaries: { get: TEACHER },

  threads: { read: [...PARENTS, ...TEACHER] },
  messages: { read: [...PARENTS, ...TEACHER] },
  messageReports: { read: STAFF, listAll: STAFF },

  ageLevels: READ_BY_SIGNED_IN,
  announcements: READ_BY_SIGNED_IN,
  centerInfo: READ_BY_SIGNED_IN,
  content: READ_BY_SIGNED_IN,
  packages: READ_BY_SIGNED_IN,
  programs: READ_BY_SIGNED_IN,
  rooms: READ_BY_SIGNED_IN,
  catalog: READ_BY_SIGNED_IN,
  sessions: READ_BY_SIGNED_IN,
  syncStatus: READ_BY_SIGNED_IN,

  crmQueues: SERVER_ONLY,
  familyLinks: SERVER_ONLY,
  fileChunks: SERVER_ONLY,
  paymentAttempts: SERVER_ONLY,
  rateLimits: SERVER_ONLY,
  signInCodes: SERVER_ONLY,
  syncIndexChunks: SERVER_ONLY,
  syncLeases: SERVER_ONLY,
  syncMarks: SERVER_ONLY,
};

const OWNER_FIELDS = { parentId: 'owner', teacherId: 'teacher' };
const BY_PARENT = where('parentId', '==', 'owner');
const BY_TEACHER = where('teacherId', '==', 'teacher');

/** `stored` is seeded at `id`. `create` writes `created` at `newId`, and `update` merges `changes`. */
const DEFAULT_FIXTURE = {
  id: 'stored',
  stored: OWNER_FIELDS,
  filters: [BY_PARENT, BY_TEACHER],
  newId: 'created',
  created: OWNER_FIELDS,
  changes: { title: 'Changed' },
};

const FIXTURES = {
  users: {
    id: 'owner',
    stored: buildAccountUser('owner'),
    filters: [where('familyId', '==', 'owner')],
    newId: 'deletedAccount',
    created: { name: 'Dilnoza' },
    changes: { name: 'Dilnoza' },
  },
  children: { stored: CHILD, filters: [BY_PARENT], created: CHILD, changes: { name: 'Amir' } },
  familyAdults: {
    stored: { parentId: 'owner', phone: ACCOUNTS.coparent.user.phone },
    filters: [BY_PARENT, where('phone', '==', ACCOUNTS.coparent.user.phone)],
    changes: { expiresAt: null },
  },
  calendarLinks: { id: 'owner', newId: 'otherParent' },
  bookings: {
    stored: UPCOMING_BOOKING,
    filters: [BY_PARENT, BY_TEACHER, where('start', '>=', new Date(NOW))],
    changes: { status: 'attended' },
  },
  memberships: { changes: { remaining: 24 } },
  invoices: { changes: { status: 'paid' } },
  reviews: {
    stored: REVIEW,
    newId: 'visit',
    created: { ...REVIEW, bookingId: 'visit', createdAt: serverTimestamp() },
    changes: { lessonStars: 5 },
  },
  materials: {
    stored: MATERIAL,
    filters: [where('sessionId', '==', 'class1'), where('deletedAt', '==', null)],
    created: { ...MATERIAL, createdAt: serverTimestamp() },
    changes: { deletedAt: serverTimestamp(), deletedBy: 'teacher' },
  },
  rosters: { id: 'class1', stored: { parentIds: { child1: 'owner' } } },
  teacherSummaries: { id: 'teacher', newId: 'otherTeacher' },
};

const rules = setUpRules();

function tryQuery(actor, name, filters) {
  return getVerdict(
    getDocsFromServer(query(collection(rules.getFirestore(actor), name), ...filters)),
  );
}

const OPERATIONS = {
  get: (actor, { name, id }) => rules.tryGet(actor, name, id),
  list: (actor, { name, filters }) => tryQuery(actor, name, filters),
  listAll: (actor, { name }) => tryQuery(actor, name, []),
  create: (actor, { name, newId, created }) => rules.trySave(actor, name, newId, created),
  delete: (actor, { name, id }) => getVerdict(deleteDoc(doc(rules.getFirestore(actor), name, id))),
  update: (actor, { name, id, changes }) => rules.trySave(actor, name, id, changes),
};

async function expectVerdicts(fixture, operation, actors, expected) {
  const verdicts = await Promise.all(
    actors.map(async actor => [operation, actor, await OPERATIONS[operation](actor, fixture)]),
  );
  expect(verdicts).toEqual(actors.map(actor => [operation, actor, expected]));
}

async function expectAccess(name, { read, ...row }) {
  const allowedActors = { get: read, list: read, ...row };
  const fixture = { name, ...DEFAULT_FIXTURE, ...FIXTURES[name] };
  await rules.seedDocument(name, fixture.id, fixture.stored);

  for (const operation of Object.keys(OPERATIONS)) {
    const allowed = allowedActors[operation] ?? [];
    // The denied requests go first, because an allowed write changes the fixture.
    await expectVerdicts(fixture, operation, without(ACTORS, ...allowed), 'denied');
    await expectVerdicts(fixture, operation, allowed, 'allowed');
  }
}

beforeAll(() => rules.seedDocument('bookings', 'visit', VISIT));

test('the table has a row for every declared collection', () => {
  const declaredNames = listDeclaredCollections().map(({ name }) => name);

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(declaredNames.sort());
});

test.each(Object.entries(ACCESS_TABLE))('access to %s equals its row', (name, row) =>
  expectAccess(name, row),
);

test.each(['undeclared', 'users/owner/nested'])('nobody has access to the collection %s', name =>
  expectAccess(name, SERVER_ONLY),
);
