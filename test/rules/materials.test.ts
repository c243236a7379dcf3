import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { MAX_LINK_LENGTH, MAX_TITLE_LENGTH } from '../../domain/material/validation';
import { MATERIAL, NOW } from '../support/rulesFixtures';
import { setUpRules } from '../support/rulesTests';

const rules = setUpRules();

const buildLink = length => 'https://songs.example/'.padEnd(length, 'a');

function tryCreate(fields, actor = 'teacher') {
  return rules.trySave(actor, 'materials', randomUUID(), {
    ...MATERIAL,
    authorId: actor,
    createdAt: serverTimestamp(),
    ...fields,
  });
}

describe('adding a link', () => {
  test.each([
    ['the longest title', { title: 'я'.repeat(MAX_TITLE_LENGTH) }],
    ['the longest link', { url: buildLink(MAX_LINK_LENGTH) }],
  ])('allows %s', async (_, fields) => {
    expect(await tryCreate(fields)).toBe('allowed');
  });

  test.each([
    ['an empty title', { title: '' }],
    ['a title that is too long', { title: 'я'.repeat(MAX_TITLE_LENGTH + 1) }],
    ['a link that is too long', { url: buildLink(MAX_LINK_LENGTH + 1) }],
    ['an http link', { url: 'http://songs.example' }],
    ['a script link', { url: 'javascript:alert(1)//https://songs.example' }],
    ['a link with credentials', { url: 'https://doira.example@songs.example' }],
    ['a file', { file: { name: 'song.pdf', size: 1, sha256: 'ab' } }],
    ["a createdAt from the phone's clock", { createdAt: NOW }],
    ['a deletedAt', { deletedAt: NOW }],
    ['a deletedBy', { deletedBy: 'staff' }],
  ])('denies %s', async (_, fields) => {
    expect(await tryCreate(fields)).toBe('denied');
  });

  test.each([
    ['staff', 'allowed'],
    ['otherTeacher', 'denied'],
    ['demotedStaff', 'denied'],
    ['owner', 'denied'],
  ])('under their own uid as %s is %s', async (actor, expected) => {
    expect(await tryCreate({}, actor)).toBe(expected);
  });

  test('to a class that does not exist is denied', async () => {
    expect(await tryCreate({ sessionId: 'missing' }, 'staff')).toBe('denied');
  });
});

test.each([
  ["in another user's name", { deletedBy: 'staff' }],
  ["with a time from the phone's clock", { deletedAt: NOW }],
  ['and change its link', { url: 'https://other.example' }],
])('the author cannot delete a material %s', async (_, fields) => {
  await rules.seedDocument('materials', 'material1', MATERIAL);
  const changes = { deletedAt: serverTimestamp(), deletedBy: 'teacher', ...fields };

  expect(await rules.trySave('teacher', 'materials', 'material1', changes)).toBe('denied');
});

describe('a deleted material', () => {
  beforeEach(() =>
    rules.seedDocument('materials', 'deleted', { ...MATERIAL, deletedAt: NOW, deletedBy: 'staff' }),
  );

  test.each([
    ['denied', 'owner'],
    ['denied', 'teacher'],
    ['allowed', 'staff'],
  ])('is %s to a read by %s', async (expected, actor) => {
    expect(await rules.tryGet(actor, 'materials', 'deleted')).toBe(expected);
  });

  test.each([
    ['restored', { deletedAt: null, deletedBy: null }],
    ['deleted again', { deletedAt: serverTimestamp(), deletedBy: 'teacher' }],
  ])('cannot be %s by its author', async (_, changes) => {
    expect(await rules.trySave('teacher', 'materials', 'deleted', changes)).toBe('denied');
  });
});
