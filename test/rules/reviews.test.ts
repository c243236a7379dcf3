import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { MAX_COMMENT_LENGTH, REVIEW_EDIT_WINDOW_MS, STAR_VALUES } from '../../domain/review/review';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { NOW, REVIEW, VISIT } from '../support/rulesFixtures';
import { setUpRules } from '../support/rulesTests';

const rules = setUpRules();
let bookingId;

beforeEach(async () => {
  bookingId = randomUUID();
  await rules.seedDocument('bookings', bookingId, VISIT);
});

function tryCreate(fields = {}, { actor = 'owner', id = bookingId } = {}) {
  return rules.trySave(actor, 'reviews', id, {
    ...REVIEW,
    bookingId,
    createdAt: serverTimestamp(),
    ...fields,
  });
}

async function tryUpdate(changes, ageMs = MINUTE_MS) {
  await rules.seedDocument('reviews', bookingId, {
    ...REVIEW,
    bookingId,
    createdAt: Date.now() - ageMs,
  });
  return rules.trySave('owner', 'reviews', bookingId, changes);
}

describe.each([
  ['create', tryCreate],
  ['update', tryUpdate],
])('%s', (_, tryWrite) => {
  test.each(STAR_VALUES)('allows %i stars', async stars => {
    expect(await tryWrite({ teacherStars: stars, lessonStars: stars })).toBe('allowed');
  });

  test.each([0, STAR_VALUES.length + 1, 4.5, '5', null])('denies %j stars', async stars => {
    expect(await tryWrite({ teacherStars: stars })).toBe('denied');
    expect(await tryWrite({ lessonStars: stars })).toBe('denied');
  });

  test('allows the longest comment', async () => {
    expect(await tryWrite({ comment: 'я'.repeat(MAX_COMMENT_LENGTH) })).toBe('allowed');
  });

  test.each([
    ['a comment that is too long', { comment: 'я'.repeat(MAX_COMMENT_LENGTH + 1) }],
    ['a list as the comment', { comment: ['Lovely'] }],
    ['another teacher', { teacherId: 'otherTeacher' }],
    ['another family', { parentId: 'otherParent' }],
    ['another bookingId', { bookingId: 'other' }],
    ['another title', { title: 'Finger Painting' }],
    ['another start', { start: NOW }],
    ["a createdAt from the phone's clock", { createdAt: NOW + DAY_MS }],
    ['an unknown field', { isFeatured: true }],
  ])('denies %s', async (_, fields) => {
    expect(await tryWrite(fields)).toBe('denied');
  });
});

test.each(['booked', 'cancelled', 'missed'])('a %s booking cannot be reviewed', async status => {
  await rules.seedDocument('bookings', bookingId, { ...VISIT, status });

  expect(await tryCreate()).toBe('denied');
});

test.each(['otherParent', 'coparent', 'teacher'])(
  "%s cannot review the owner's visit under their own uid",
  async actor => {
    expect(await tryCreate({ parentId: actor }, { actor })).toBe('denied');
  },
);

describe('a second review of one booking', () => {
  beforeEach(() => rules.seedDocument('reviews', bookingId, { ...REVIEW, bookingId }));

  test('is denied under another id', async () => {
    expect(await tryCreate({}, { id: randomUUID() })).toBe('denied');
  });

  test('is denied under the same id, which would restart the edit window', async () => {
    expect(await tryCreate()).toBe('denied');
  });
});

test('a review can be edited after 23 h 59', async () => {
  expect(await tryUpdate({ lessonStars: 5 }, REVIEW_EDIT_WINDOW_MS - MINUTE_MS)).toBe('allowed');
});

test('a review cannot be edited after 24 h 01', async () => {
  expect(await tryUpdate({ lessonStars: 5 }, REVIEW_EDIT_WINDOW_MS + MINUTE_MS)).toBe('denied');
});
