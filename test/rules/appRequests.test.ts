// Runs the app's own queries and writes, from src/services/firebase, against the rules.
import { difference } from 'es-toolkit';
import { DAY_MS, getCenterDay, toInstant } from '../../domain/time';
import { ACCOUNTS, MATERIAL, NOW, VISIT } from '../support/rulesFixtures';
import { getVerdict, readFirstValue, setUpRules } from '../support/rulesTests';

const TODAY = getCenterDay(NOW);
const LAST_MONTH = NOW - 30 * DAY_MS;
const PAGE_SIZE = 20;

const PARENTS = ['owner', 'coparent'];
const FAMILY = [...PARENTS, 'carer'];
const EVERY_ROLE = [...FAMILY, 'teacher', 'staff'];

const FAMILY_INBOX = { side: 'family', parentId: 'owner' };
const TEACHER_INBOX = { side: 'center', teacherId: 'teacher' };
const DESK_INBOX = { side: 'center', teacherId: null };
const TEACHER_THREAD = { parentId: 'owner', teacherId: 'teacher' };
const DESK_THREAD = { parentId: 'owner', teacherId: null };

/** A method of the backend, its arguments, and the actors for whom the app calls it so. */
const WATCH_CALLS = [
  ['watchReachability', [], EVERY_ROLE],
  ['watchSyncStatus', [], EVERY_ROLE],
  ['watchCatalog', [], EVERY_ROLE],
  ['watchPackages', [], EVERY_ROLE],
  ['watchPrograms', [], EVERY_ROLE],
  ['watchContents', [], EVERY_ROLE],
  ['watchCenterInfo', [], EVERY_ROLE],
  ['watchDaySessions', [TODAY], EVERY_ROLE],
  ['watchSession', ['class1'], EVERY_ROLE],
  ['watchWeeklySessions', ['weekly1', TODAY], EVERY_ROLE],
  ['watchAnnouncements', [LAST_MONTH, PAGE_SIZE], EVERY_ROLE],

  ['watchProfile', ['owner'], ['owner']],
  ['watchCalendarLink', ['coparent'], ['coparent']],
  ['watchFamilyAdults', ['owner'], ['owner']],
  ['watchOwnInvitations', [ACCOUNTS.coparent.user.phone], ['coparent']],
  ['watchChildren', ['owner'], PARENTS],
  ['watchPasses', ['owner'], FAMILY],
  ['watchBookingsFrom', ['owner', toInstant(TODAY)], FAMILY],
  ['watchBookingsFrom', ['owner', LAST_MONTH], PARENTS],
  ['watchBookingsBetween', ['owner', LAST_MONTH, NOW], PARENTS],
  ['watchWaitlistEntries', ['owner'], PARENTS],
  ['watchSeries', ['owner', TODAY], PARENTS],
  ['watchChildActivities', ['owner'], PARENTS],
  ['watchNotices', ['owner', PAGE_SIZE], PARENTS],
  ['watchOwnReviews', ['owner', LAST_MONTH], PARENTS],
  ['watchFamilyMaterials', ['class1'], PARENTS],

  ['watchInvoice', ['invoice1'], [...PARENTS, 'staff']],
  ['watchFamilyInvoices', ['owner', PAGE_SIZE], PARENTS],
  ['watchFamilyRequests', ['owner', PAGE_SIZE], PARENTS],
  ['watchOpenRequests', [], ['staff']],
  ['watchPaidInvoices', [PAGE_SIZE], ['staff']],
  ['watchFlaggedInvoices', [], ['staff']],
  ['watchUnrecordedInvoices', [], ['staff']],

  ['watchRoster', ['class1'], ['teacher', 'staff']],
  ['watchMaterials', ['class1'], [...PARENTS, 'teacher', 'staff']],
  ['watchTeacherSummary', ['teacher'], ['teacher']],
  ['watchAccruals', ['teacher', '2027-03', PAGE_SIZE], ['teacher']],
  ['watchFeedback', ['teacher', PAGE_SIZE], ['teacher']],

  ['watchThreads', [FAMILY_INBOX, PAGE_SIZE], PARENTS],
  ['watchThreads', [TEACHER_INBOX, PAGE_SIZE], ['teacher']],
  ['watchThreads', [DESK_INBOX, PAGE_SIZE], ['staff']],
  ['watchUnreadThreads', [FAMILY_INBOX, PAGE_SIZE], PARENTS],
  ['watchUnreadThreads', [TEACHER_INBOX, PAGE_SIZE], ['teacher']],
  ['watchUnreadThreads', [DESK_INBOX, PAGE_SIZE], ['staff']],
  ['watchThread', [TEACHER_THREAD], [...PARENTS, 'teacher']],
  ['watchThread', [DESK_THREAD], [...PARENTS, 'staff']],
  ['watchMessages', [TEACHER_THREAD, PAGE_SIZE], [...PARENTS, 'teacher']],
  ['watchMessages', [DESK_THREAD, PAGE_SIZE], [...PARENTS, 'staff']],
  ['watchMessageReports', ['open', PAGE_SIZE], ['staff']],
];

const rules = setUpRules();

describe('watches', () => {
  beforeAll(() => rules.seedDocument('invoices', 'invoice1', { parentId: 'owner' }));

  test('WATCH_CALLS covers every watch except the one of Firebase Auth', () => {
    const watchNames = Object.keys(rules.getBackend('owner')).filter(name =>
      name.startsWith('watch'),
    );
    const coveredNames = WATCH_CALLS.map(([name]) => name);

    expect(difference(watchNames, coveredNames)).toEqual(['watchUid']);
  });

  describe.each(WATCH_CALLS)('%s', (name, args, actors) => {
    test.each(actors)('is allowed for %s', async actor => {
      const watch = rules.getBackend(actor)[name](...args);

      expect(await getVerdict(readFirstValue(watch))).toBe('allowed');
    });
  });

  test('a family that is not on the roster gets no materials and no error', async () => {
    await rules.seedDocument('materials', 'material1', MATERIAL);
    const watch = rules.getBackend('otherParent').watchFamilyMaterials('class1');

    expect(await readFirstValue(watch)).toEqual([]);
  });
});

describe('writes', () => {
  test('a parent saves their profile', async () => {
    const backend = rules.getBackend('owner');
    const changes = { name: 'Dilnoza', email: 'dilnoza@mail.example', noticesSeenAt: NOW };

    await backend.saveProfile('owner', changes);

    expect(await readFirstValue(backend.watchProfile('owner'))).toMatchObject(changes);
  });

  test('a parent adds a child and edits it', async () => {
    const backend = rules.getBackend('owner');
    const id = backend.createChildId();
    const draft = {
      name: 'Madina',
      birthDate: '2021-03-10',
      notes: '',
      areNotesShared: false,
      avatar: 'owl',
      color: 'mint',
    };

    await backend.saveChild(id, 'owner', draft);
    await backend.saveChild(id, 'owner', { ...draft, notes: 'Nuts' });

    expect(await readFirstValue(backend.watchChildren('owner'))).toEqual([
      { ...draft, id, parentId: 'owner', notes: 'Nuts' },
    ]);
  });

  test.each(['teacher', null])(
    'a parent reviews a visit with teacherId=%s and edits the review',
    async teacherId => {
      const backend = rules.getBackend('owner');
      const visit = { ...VISIT, id: `visit-${teacherId}`, teacherId };
      const rating = { teacherStars: 5, lessonStars: 4, comment: 'Lovely' };
      await rules.seedDocument('bookings', visit.id, visit);

      await backend.createReview(visit, { ...rating, comment: '' });
      await backend.updateReview(visit.id, rating);

      expect(await readFirstValue(backend.watchOwnReviews('owner', LAST_MONTH))).toContainEqual(
        expect.objectContaining({ ...rating, id: visit.id }),
      );
    },
  );

  test.each(['teacher', 'staff'])('%s adds a link and deletes it', async authorId => {
    const backend = rules.getBackend(authorId);
    const id = backend.createMaterialId();
    const readIds = async () =>
      (await readFirstValue(backend.watchMaterials('class1'))).map(material => material.id);

    await backend.addMaterialLink(
      { id, sessionId: 'class1', title: MATERIAL.title },
      authorId,
      MATERIAL.url,
    );
    expect(await readIds()).toContain(id);

    await backend.deleteOwnMaterial({ id, authorId });
    expect(await readIds()).not.toContain(id);
  });
});
