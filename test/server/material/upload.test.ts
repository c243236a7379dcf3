import { range } from 'es-toolkit';
import { MEGABYTE } from '../../../domain/material/validation';
import { STAFF_MEMBER, TEACHER } from '../../support/crmDesk';
import { postToMaterialFiles, uploadFile } from '../../support/materials';
import { setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

let lesson;
let teacher;

beforeEach(async () => {
  lesson = await center.publishClass();
  teacher = await center.signIn(TEACHER.phone);
});

const uploadToLesson = (caller, fields) =>
  uploadFile(center, caller, { sessionId: lesson.id, ...fields });

describe('who can upload', () => {
  test('the teacher of the class', async () => {
    const { id } = await uploadToLesson(teacher, { title: ' Qoʻshiq ' });

    expect(await center.readDocument('materials', id)).toMatchObject({
      sessionId: lesson.id,
      authorId: teacher.uid,
      title: 'Qoʻshiq',
      file: { name: 'song.pdf', size: 8 },
      deletedAt: null,
    });
  });

  test('staff', async () => {
    const staff = await center.signIn(STAFF_MEMBER.phone);

    expect((await uploadToLesson(staff)).status).toBe(204);
  });

  test('not the teacher of another class', async () => {
    lesson.teacher = { id: STAFF_MEMBER.id, name: STAFF_MEMBER.name };
    await center.sync();

    expect((await uploadToLesson(teacher)).reason).toBe('forbidden');
  });

  test('not a dismissed teacher with an old token', async () => {
    center.crm.employees[0].isActive = false;
    await center.sync();

    await uploadToLesson(teacher);

    expect(await center.readCollection('materials')).toEqual([]);
  });

  test('not a parent', async () => {
    const family = await center.enrollFamily();

    expect((await uploadToLesson(family)).reason).toBe('forbidden');
  });

  test('not a signed-out caller', async () => {
    expect((await uploadToLesson(undefined)).status).toBe(401);
  });

  test('not a caller with a malformed token', async () => {
    const response = await postToMaterialFiles(center, undefined, '', {
      Authorization: 'Bearer not-a-token',
    });

    expect(response.status).toBe(401);
  });
});

describe('limits', () => {
  test.each([10 * MEGABYTE + 1, 11 * MEGABYTE])(
    'a file of %i bytes is refused and not stored',
    async size => {
      const result = await uploadToLesson(teacher, { content: Buffer.alloc(size) });

      expect(result).toMatchObject({ status: 413, reason: 'file_too_large' });
      expect(await center.readCollection('fileChunks')).toHaveLength(0);
    },
  );

  test('an empty file is refused', async () => {
    const { reason } = await uploadToLesson(teacher, { content: '' });

    expect(reason).toBe('file_unreadable');
  });

  test('the 31st upload in an hour is told when to try again', async () => {
    for (const _ of range(30)) await uploadToLesson(teacher);

    expect(await uploadToLesson(teacher)).toMatchObject({
      reason: 'too_many_requests',
      retryAfterSeconds: 3600,
    });
  });

  test('the 51st material of a class is refused', async () => {
    const materials = center.context.db.collection('materials');
    await Promise.all(
      range(50).map(() => materials.add({ sessionId: lesson.id, deletedAt: null })),
    );

    expect((await uploadToLesson(teacher)).reason).toBe('too_many_materials');
  });
});

describe('input', () => {
  test.each([
    ['a blank title', { title: ' ' }],
    ['a blank file name', { fileName: '' }],
    ['an id with a slash', { id: 'a/b' }],
  ])('%s is refused', async (_, fields) => {
    expect((await uploadToLesson(teacher, fields)).reason).toBe('invalid_input');
  });

  test.each([
    ['is not multipart', 'application/json', '{}'],
    [
      'ends inside the file',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="content"; filename="file"\r\n\r\nbum',
    ],
  ])('a body that %s is refused', async (_, contentType, body) => {
    const response = await postToMaterialFiles(center, teacher, body, {
      'Content-Type': contentType,
    });

    expect(response.status).toBe(400);
  });

  test('path separators and line breaks in a file name are replaced', async () => {
    const { id } = await uploadToLesson(teacher, { fileName: '1/2\r\n.pdf' });

    const material = await center.readDocument('materials', id);
    expect(material.file.name).toBe('1_2__.pdf');
  });
});

test('a retried upload gives one material', async () => {
  const { id } = await uploadToLesson(teacher);

  expect((await uploadToLesson(teacher, { id })).status).toBe(204);
  expect(await center.readCollection('materials')).toHaveLength(1);
});

test("an upload cannot replace another author's material", async () => {
  const staff = await center.signIn(STAFF_MEMBER.phone);
  const { id } = await uploadToLesson(staff);

  expect((await uploadToLesson(teacher, { id })).reason).toBe('forbidden');
});

test('a file added to two classes is stored once', async () => {
  const nextLesson = await center.publishClass({ time: '12:00' });

  await uploadToLesson(teacher);
  await uploadFile(center, teacher, { sessionId: nextLesson.id });

  expect(await center.readCollection('materials')).toHaveLength(2);
  expect(await center.readCollection('fileChunks')).toHaveLength(1);
});
