import { ACTORS, buildAccountUser, MATERIAL, REVIEW, VISIT } from '../support/rulesFixtures';
import { setUpRules } from '../support/rulesTests';

const rules = setUpRules();

async function listReaders(collectionName, fields) {
  await rules.seedDocument(collectionName, 'stored', fields);
  const verdicts = await Promise.all(
    ACTORS.map(actor => rules.tryGet(actor, collectionName, 'stored')),
  );
  return ACTORS.filter((_, index) => verdicts[index] === 'allowed');
}

test('a past visit is hidden from the carer', async () => {
  expect(await listReaders('bookings', VISIT)).toEqual(['owner', 'coparent']);
});

test.each(['threads', 'messages'])(
  '%s with the front desk are read by the parents and staff',
  async name => {
    expect(await listReaders(name, { parentId: 'owner', teacherId: null })).toEqual([
      'owner',
      'coparent',
      'staff',
    ]);
  },
);

test("an invitation to a third number is hidden from the family's other adults", async () => {
  expect(await listReaders('familyAdults', { parentId: 'owner', phone: '+998909999999' })).toEqual([
    'owner',
  ]);
});

describe.each([
  ['rosters', 'class1', {}],
  ['teacherSummaries', 'teacher', {}],
  ['accruals', 'stored', { teacherId: 'teacher' }],
  ['reviews', 'stored', REVIEW],
  ['materials', 'stored', MATERIAL],
  ['threads', 'stored', { parentId: 'owner', teacherId: 'teacher' }],
  ['messages', 'stored', { parentId: 'owner', teacherId: 'teacher' }],
])("a teacher's %s", (name, id, fields) => {
  test('are denied to their old token after a dismissal', async () => {
    await rules.seedDocument(name, id, fields);
    expect(await rules.tryGet('teacher', name, id)).toBe('allowed');

    await rules.seedDocument('users', 'teacher', buildAccountUser('teacher', { role: 'parent' }));

    expect(await rules.tryGet('teacher', name, id)).toBe('denied');
  });
});

test('a promotion grants nothing until the token has the claim', async () => {
  await rules.seedDocument(
    'users',
    'otherParent',
    buildAccountUser('otherParent', { role: 'staff' }),
  );

  expect(await rules.tryGet('otherParent', 'rosters', 'class1')).toBe('denied');
});

test('staff who teach read their own accruals', async () => {
  expect(await listReaders('accruals', { teacherId: 'staff' })).toEqual(['staff']);
});
