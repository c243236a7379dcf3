import { randomBytes } from 'node:crypto';
import { MEGABYTE } from '../../../domain/material/validation';
import { MINUTE_MS } from '../../../domain/time';
import { STAFF_MEMBER, TEACHER } from '../../support/crmDesk';
import { uploadFile } from '../../support/materials';
import { getOutcome, saveProfile, setUpCenter } from '../../support/serverTests';

const MOTHER_PHONE = '+998901110001';
const FATHER_PHONE = '+998901110002';

const center = setUpCenter();

let family;
let lesson;
let teacher;
let bookingId;
let materialId;

async function addMaterial(fields) {
  const upload = { sessionId: lesson.id, ...fields };
  return (await uploadFile(center, teacher, upload)).id;
}

async function getLink(caller, id = materialId) {
  return (await center.call('getMaterialLink', { materialId: id }, caller)).url;
}

const deleteMaterial = caller => center.call('deleteMaterial', { materialId }, caller);

beforeEach(async () => {
  family = await center.enrollFamily({ phones: [MOTHER_PHONE, FATHER_PHONE] });
  lesson = await center.publishClass();
  teacher = await center.signIn(TEACHER.phone);
  ({ bookingId } = await center.bookClass(family, lesson));
  materialId = await addMaterial();
});

test('a 10 MB file with a Cyrillic name comes back byte for byte for a booked family', async () => {
  const content = randomBytes(10 * MEGABYTE);
  const fileName = 'Песенка про зайчика.pdf';
  const id = await addMaterial({ content, fileName });

  const response = await fetch(await getLink(family, id));

  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  expect(response.headers.get('Content-Disposition')).toContain(
    `filename*=UTF-8''${encodeURIComponent(fileName)}`,
  );
});

test('an HTML file is served as an attachment, not as a page', async () => {
  const id = await addMaterial({ content: '<p>Hi</p>', fileName: 'a.html' });

  const response = await fetch(await getLink(family, id));

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-disposition': expect.stringMatching(/^attachment;/),
    'content-type': 'application/octet-stream',
    'x-content-type-options': 'nosniff',
  });
});

describe('who gets a link', () => {
  test.each([
    ['a co-parent', FATHER_PHONE],
    ['the teacher', TEACHER.phone],
    ['staff', STAFF_MEMBER.phone],
  ])('%s', async (_, phone) => {
    const caller = await center.signIn(phone);

    expect(await getOutcome(getLink(caller))).toBe('accepted');
  });

  test('not another family', async () => {
    const otherFamily = await center.enrollFamily();

    expect(await getOutcome(getLink(otherFamily))).toBe('material_not_found');
  });

  test('not a family that cancelled', async () => {
    await center.call('cancelBooking', { bookingId }, family);

    expect(await getOutcome(getLink(family))).toBe('material_not_found');
  });

  test('not a carer', async () => {
    const carer = await center.signIn(FATHER_PHONE);
    await saveProfile(center, carer.uid, { isCarer: true });

    expect(await getOutcome(getLink(carer))).toBe('material_not_found');
  });

  test('not a dismissed teacher with an old token', async () => {
    center.crm.employees[0].isActive = false;
    await center.sync();

    expect(await getOutcome(getLink(teacher))).toBe('material_not_found');
  });
});

describe('a signed link', () => {
  test.each([
    [10, 200],
    [11, 403],
  ])('after %i minutes answers %i', async (minuteCount, expectedStatus) => {
    const url = await getLink(family);

    center.advanceTime(minuteCount * MINUTE_MS);

    expect((await fetch(url)).status).toBe(expectedStatus);
  });

  test.each(['materialId', 'expiresAt', 'signature'])(
    'with an altered %s is refused',
    async name => {
      const url = new URL(await getLink(family));

      url.searchParams.set(name, `${url.searchParams.get(name)}0`);

      expect((await fetch(url)).status).toBe(403);
    },
  );
});

describe('deleteMaterial', () => {
  let staff;

  beforeEach(async () => {
    staff = await center.signIn(STAFF_MEMBER.phone);
  });

  test('keeps the document and records who deleted it', async () => {
    await deleteMaterial(staff);

    expect(await center.readDocument('materials', materialId)).toMatchObject({
      deletedAt: center.now,
      deletedBy: staff.uid,
    });
  });

  test('a repeat keeps the first record', async () => {
    const firstDeletedAt = center.now;
    await deleteMaterial(staff);
    center.advanceTime(MINUTE_MS);

    await deleteMaterial(staff);

    const material = await center.readDocument('materials', materialId);
    expect(material.deletedAt).toBe(firstDeletedAt);
  });

  test('makes the file answer 404 on a link issued earlier', async () => {
    const url = await getLink(family);

    await deleteMaterial(staff);

    expect((await fetch(url)).status).toBe(404);
  });

  test('is refused to a parent', async () => {
    expect(await getOutcome(deleteMaterial(family))).toBe('forbidden');
  });
});
