import { range } from 'es-toolkit';
import { EMPTY_TEXT } from '../../../domain/center/localizedText';
import { STAFF_MEMBER, TEACHER } from '../../support/crmDesk';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const TEXT = { uz: 'Oʻyin', ru: 'Игра', en: '' };
const VALID_INPUTS = {
  saveContent: { body: TEXT },
  saveProgram: {
    kind: 'play',
    title: TEXT,
    body: TEXT,
    videoUrls: ['https://cdn.example/clip.mp4'],
    ageLevels: ['age-3-4'],
  },
  saveCenterInfo: {
    name: 'Doira',
    phone: '71 000-00-00',
    website: '',
    coordinates: '41,31 69,28',
    addressText: TEXT,
  },
};

const center = setUpCenter();
let staff;

beforeEach(async () => {
  await center.sync();
  staff = await center.signIn(STAFF_MEMBER.phone);
});

const callAsStaff = (name, fields = {}) =>
  center.call(name, { ...VALID_INPUTS[name], ...fields }, staff);

test('saving a program again replaces it', async () => {
  await callAsStaff('saveProgram');

  await callAsStaff('saveProgram', { videoUrls: [] });

  expect(await center.readCollection('programs')).toEqual([
    { ...VALID_INPUTS.saveProgram, id: 'play', videoUrls: [] },
  ]);
});

test('the philosophy is stored trimmed', async () => {
  await callAsStaff('saveContent', { body: { uz: ' Salom\n', ru: ' ', en: '' } });

  expect(await center.readCollection('content')).toEqual([
    { id: 'philosophy', body: { ...EMPTY_TEXT, uz: 'Salom' } },
  ]);
});

test("an age level's description survives a sync", async () => {
  await callAsStaff('saveContent', { ageLevelId: 'age-3-4' });

  await center.sync();

  expect(await center.readCollection('content')).toEqual([{ id: 'ageLevel-age-3-4', body: TEXT }]);
});

test('a description of an unknown age level is refused', async () => {
  expect(await getOutcome(callAsStaff('saveContent', { ageLevelId: 'age-9-10' }))).toBe(
    'age_level_not_found',
  );
});

test('a typed phone number and coordinates are stored parsed', async () => {
  await callAsStaff('saveCenterInfo');

  expect(await center.readCollection('centerInfo')).toMatchObject([
    { phone: '+998710000000', lat: 41.31, lng: 69.28 },
  ]);
});

test('an incomplete phone number is refused', async () => {
  expect(await getOutcome(callAsStaff('saveCenterInfo', { phone: '71 000' }))).toBe(
    'invalid_phone',
  );
});

test.each([
  ['saveContent', 'a text of 4001 characters', { body: { ...TEXT, en: 'a'.repeat(4001) } }],
  ['saveContent', 'a text that omits a language', { body: { en: 'Play' } }],
  ['saveProgram', 'an unknown program', { kind: 'chess' }],
  ['saveProgram', 'a video link that is not a web URL', { videoUrls: ['tel:+998710000000'] }],
  [
    'saveProgram',
    '11 videos',
    { videoUrls: range(11).map(index => `https://cdn.example/${index}.mp4`) },
  ],
  ['saveCenterInfo', 'a website that is not a web URL', { website: 'javascript:alert(1)' }],
  ['saveCenterInfo', 'a latitude over 90', { coordinates: '91.5, 69.28' }],
  ['saveCenterInfo', 'an address in no language', { addressText: EMPTY_TEXT }],
  ['saveCenterInfo', 'an address that omits a language', { addressText: { en: 'Tashkent' } }],
])('%s refuses %s', async (name, _description, fields) => {
  expect(await getOutcome(callAsStaff(name, fields))).toBe('invalid_input');
});

describe.each(Object.entries(VALID_INPUTS))('%s', (name, input) => {
  test('is forbidden to a parent', async () => {
    const family = await center.enrollFamily();

    expect(await getOutcome(center.call(name, input, family))).toBe('forbidden');
  });

  test('is forbidden to a teacher', async () => {
    const teacher = await center.signIn(TEACHER.phone);

    expect(await getOutcome(center.call(name, input, teacher))).toBe('forbidden');
  });
});
