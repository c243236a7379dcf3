import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { CHILD_AVATARS, CHILD_COLORS } from '../../domain/family/child';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../domain/family/validation';
import { DAY_MS, getCenterDay, MINUTE_MS } from '../../domain/time';
import { CHILD } from '../support/rulesFixtures';
import { setUpRules } from '../support/rulesTests';

const rules = setUpRules();

function tryCreate(fields, id = randomUUID()) {
  return rules.trySave('owner', 'children', id, { ...CHILD, ...fields });
}

async function tryUpdate(changes, storedFields = {}, id = randomUUID()) {
  await rules.seedDocument('children', id, { ...CHILD, ...storedFields });
  return rules.trySave('owner', 'children', id, changes);
}

describe.each([
  ['create', tryCreate],
  ['update', tryUpdate],
])('%s', (_, tryWrite) => {
  test.each([
    ...["G'ayrat", 'Oʻgʻiloy', 'Ра’но', 'A'].map(name => [`the name ${name}`, { name }]),
    ...CHILD_AVATARS.map(avatar => [`the avatar ${avatar}`, { avatar }]),
    ...CHILD_COLORS.map(color => [`the color ${color}`, { color }]),
    ['the longest name', { name: 'я'.repeat(MAX_NAME_LENGTH) }],
    ['the longest notes', { notes: 'я'.repeat(MAX_NOTES_LENGTH) }],
    ['shared notes', { notes: 'Nuts\nMilk', areNotesShared: true }],
    ['a leap day', { birthDate: '2024-02-29' }],
  ])('allows %s', async (_, fields) => {
    expect(await tryWrite(fields)).toBe('allowed');
  });

  test.each([
    ['an empty name', { name: '' }],
    ['a name with a leading space', { name: ' Amir' }],
    ['a name with a trailing line break', { name: 'Amir\n' }],
    ['a name that is too long', { name: 'я'.repeat(MAX_NAME_LENGTH + 1) }],
    ['a list as the name', { name: ['Amir'] }],
    ['notes that are too long', { notes: 'я'.repeat(MAX_NOTES_LENGTH + 1) }],
    ['a map as the notes', { notes: { text: 'Nuts' } }],
    ['a string as areNotesShared', { areNotesShared: 'yes' }],
    ['an unknown avatar', { avatar: 'dragon' }],
    ['an unknown color', { color: 'black' }],
    ['a date that does not exist', { birthDate: '2023-02-29' }],
    ['a date in another format', { birthDate: '10.03.2021' }],
    ['a timestamp as the birth date', { birthDate: new Date(0) }],
    ["another family's parentId", { parentId: 'otherParent' }],
    ['crmId', { crmId: 'child-1' }],
    ['isArchived', { isArchived: true }],
    ['an unknown field', { remaining: 8 }],
  ])('denies %s', async (_, fields) => {
    expect(await tryWrite(fields)).toBe('denied');
  });
});

test('a child needs only parentId, name and birthDate', async () => {
  expect(await tryCreate({})).toBe('allowed');
});

test.each(Object.keys(CHILD))('a child without %s is denied', async field => {
  expect(await rules.trySave('owner', 'children', randomUUID(), omit(CHILD, [field]))).toBe(
    'denied',
  );
});

test("the birth date can be the center's today", async () => {
  expect(await tryCreate({ birthDate: getCenterDay(Date.now()) })).toBe('allowed');
});

test("the birth date cannot be the center's tomorrow", async () => {
  // The extra minute keeps the date in the future if midnight passes during the request.
  const birthDate = getCenterDay(Date.now() + DAY_MS + MINUTE_MS);

  expect(await tryCreate({ birthDate })).toBe('denied');
});

test.each([
  'crm-child-1',
  'child_class',
  'two words',
  'a'.repeat(41),
  ...Object.getOwnPropertyNames(Object.prototype).filter(name => !name.startsWith('__')),
])('a client cannot choose the id %s', async id => {
  expect(await tryCreate({}, id)).toBe('denied');
});

test('an imported child can be edited', async () => {
  expect(await tryUpdate({ name: 'Amir' }, { crmId: 'child-2' }, 'crm-child-2')).toBe('allowed');
});

test.each([{ name: 'Amir' }, { isArchived: false }])(
  'an archived child cannot be changed to %j',
  async changes => {
    expect(await tryUpdate(changes, { isArchived: true })).toBe('denied');
  },
);

test.each([
  ['teacher', 'allowed'],
  ['staff', 'allowed'],
  ['revokedAdult', 'allowed'],
  ['coparent', 'denied'],
  ['carer', 'denied'],
  ['deletedAccount', 'denied'],
  ['noRole', 'denied'],
])('adding a child under their own uid as %s is %s', async (actor, expected) => {
  expect(await rules.trySave(actor, 'children', randomUUID(), { ...CHILD, parentId: actor })).toBe(
    expected,
  );
});
