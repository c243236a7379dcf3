import { deleteField } from 'firebase/firestore';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../../domain/family/validation';
import { LANGUAGES } from '../../domain/language';
import { buildAccountUser, NOW } from '../support/rulesFixtures';
import { setUpRules } from '../support/rulesTests';

const rules = setUpRules();

const buildEmail = length => '@mail.uz'.padStart(length, 'a');

test.each([
  ['the longest name', { name: 'я'.repeat(MAX_NAME_LENGTH) }],
  ['the longest email', { email: buildEmail(MAX_EMAIL_LENGTH) }],
  ['the reminder choice', { hasSmsReminders: true }],
  ['the read markers', { noticesSeenAt: NOW, announcementsSeenAt: NOW }],
  ...LANGUAGES.map(language => [`the language ${language}`, { language }]),
])('a user can save %s', async (_, changes) => {
  expect(await rules.trySave('owner', 'users', 'owner', changes)).toBe('allowed');
});

test.each([
  ['an empty name', { name: ' ' }],
  ['a name that is too long', { name: 'я'.repeat(MAX_NAME_LENGTH + 1) }],
  ['a list as the name', { name: ['Dilnoza'] }],
  ['a profile without a name', { name: deleteField() }],
  ['an email that is too long', { email: buildEmail(MAX_EMAIL_LENGTH + 1) }],
  ['a number as the email', { email: 7 }],
  ['an unsupported language', { language: 'de' }],
  ['a string as the reminder choice', { hasSmsReminders: 'yes' }],
  ['a string as noticesSeenAt', { noticesSeenAt: 'today' }],
  ['a string as announcementsSeenAt', { announcementsSeenAt: 'today' }],
])('a user cannot save %s', async (_, changes) => {
  expect(await rules.trySave('owner', 'users', 'owner', changes)).toBe('denied');
});

test.each([
  ['role', 'staff'],
  ['familyId', 'otherParent'],
  ['isCarer', false],
  ['phone', '+998909999999'],
  ['authUid', 'staff'],
  ['crmId', 'family-2'],
  ['staffCrmId', 'staff-1'],
  ['firstSignInAt', 0],
  ['createdAt', 0],
  ['unknownField', true],
])('a user cannot change %s along with their name', async (field, value) => {
  const changes = { name: 'Rustam', [field]: value };

  expect(await rules.trySave('carer', 'users', 'carer', changes)).toBe('denied');
});

test('a carer cannot remove isCarer', async () => {
  expect(await rules.trySave('carer', 'users', 'carer', { isCarer: deleteField() })).toBe('denied');
});

describe('with an invalid name and email from the CRM', () => {
  beforeEach(() =>
    rules.seedDocument(
      'users',
      'owner',
      buildAccountUser('owner', { name: 'я'.repeat(MAX_NAME_LENGTH + 1), email: 'none' }),
    ),
  );

  test.each([{ language: 'uz' }, { email: null }])('a user can save %j', async changes => {
    expect(await rules.trySave('owner', 'users', 'owner', changes)).toBe('allowed');
  });
});
