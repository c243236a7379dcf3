// A form validates typed text and saves it normalized. The rules must allow the save
// exactly when the form's validator accepts the text.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { serverTimestamp } from 'firebase/firestore';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  normalizeName,
  validateBirthDate,
  validateEmail,
  validateName,
  validateNotes,
} from '../../domain/family/validation';
import { MAX_TITLE_LENGTH, validateLink, validateTitle } from '../../domain/material/validation';
import { getCenterDay } from '../../domain/time';
import { normalizeWebUrl } from '../../domain/webUrl';
import { CHILD, MATERIAL, NOW } from '../support/rulesFixtures';
import { setUpRules } from '../support/rulesTests';

const RUN_COUNT = 60;

const rules = setUpRules();

const anyCharacter = fc.oneof(
  fc.constantFrom('a', 'Я', 'ʻ', '’', "'", ' ', '\n', '\u00a0', '\u0001', '🐼'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const anyShortText = fc.string({ unit: anyCharacter, maxLength: 4 });
const anyWord = fc.oneof(fc.constantFrom('doira', 'почта', 'a.b'), anyShortText);

function concatenateParts(...parts) {
  return fc.tuple(...parts).map(values => values.join(''));
}

/** Short texts, and texts within a few characters of `maxLength`. */
function generateText(maxLength) {
  return concatenateParts(
    anyShortText,
    fc.constantFrom('', 'я'.repeat(maxLength - 4)),
    anyShortText,
  );
}

function generateDigits(min, max, digitCount) {
  return fc.integer({ min, max }).map(value => String(value).padStart(digitCount, '0'));
}

const trySaveChild = fields =>
  rules.trySave('owner', 'children', randomUUID(), { ...CHILD, ...fields });
const trySaveMaterial = fields =>
  rules.trySave('teacher', 'materials', randomUUID(), {
    ...MATERIAL,
    createdAt: serverTimestamp(),
    ...fields,
  });

async function assertAgreement(anyText, validateText, trySaveText) {
  const verdicts = new Set();
  await fc.assert(
    fc.asyncProperty(anyText, async text => {
      const verdict = await trySaveText(text);
      verdicts.add(verdict);
      expect(verdict).toBe(validateText(text) ? 'denied' : 'allowed');
    }),
    { numRuns: RUN_COUNT },
  );
  expect(verdicts).toEqual(new Set(['allowed', 'denied']));
}

test('the rules and the form agree on names', () =>
  assertAgreement(generateText(MAX_NAME_LENGTH), validateName, text =>
    trySaveChild({ name: normalizeName(text) }),
  ));

test('the rules and the form agree on notes', () =>
  assertAgreement(generateText(MAX_NOTES_LENGTH), validateNotes, text =>
    trySaveChild({ notes: text.trim() }),
  ));

test('the rules and the form agree on birth dates', () => {
  const currentYear = new Date(NOW).getUTCFullYear();
  const anyDay = fc
    .tuple(
      generateDigits(1800, currentYear + 10, 4),
      generateDigits(0, 13, 2),
      generateDigits(0, 32, 2),
    )
    .map(parts => parts.join('-'));

  return assertAgreement(
    anyDay,
    day => validateBirthDate(day, getCenterDay(Date.now())),
    birthDate => trySaveChild({ birthDate }),
  );
});

test('the rules and the form agree on emails', () => {
  const anyEmail = concatenateParts(
    anyWord,
    fc.constantFrom('@', '@@'),
    anyWord,
    fc.constant('.'),
    anyWord,
  );

  return assertAgreement(fc.oneof(fc.emailAddress(), anyEmail, anyWord), validateEmail, text =>
    rules.trySave('owner', 'users', 'owner', { email: text.trim() || null }),
  );
});

test('the rules and the form agree on material titles', () =>
  assertAgreement(generateText(MAX_TITLE_LENGTH), validateTitle, text =>
    trySaveMaterial({ title: text.trim() }),
  ));

test('the rules and the form agree on material links', () => {
  const anyLink = concatenateParts(
    fc.constantFrom('https://', 'HTTPS://', 'http://', 'https://user@', ''),
    anyWord,
    fc.constantFrom('.uz', '.uz:8443/', '.uz/', '.uz?', '/'),
    anyWord,
  );

  return assertAgreement(anyLink, validateLink, text =>
    trySaveMaterial({ url: normalizeWebUrl(text) }),
  );
});
