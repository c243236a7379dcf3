import { range } from 'es-toolkit';
import { CENTER_INFO_ID } from '../../../domain/center/centerInfo';
import { fetchCalendarEvents } from '../../support/calendarFeed';
import { getOutcome, saveProfile, setUpCenter } from '../../support/serverTests';

const MOTHER_PHONE = '+998901110001';
const FATHER_PHONE = '+998901110002';

const center = setUpCenter();

let family;
let lesson;
let bookingId;
let feedUrl;

const createLink = async caller => (await center.call('createCalendarLink', {}, caller)).url;
const fetchFirstEvent = async () => (await fetchCalendarEvents(feedUrl))[0];

async function changeLesson(fields) {
  Object.assign(lesson, fields);
  await center.sync();
}

beforeEach(async () => {
  family = await center.enrollFamily({
    phones: [MOTHER_PHONE, FATHER_PHONE],
    children: [{ name: 'Madina' }, { name: 'Тимур' }],
  });
  lesson = await center.publishClass({ day: '2027-03-02', time: '10:00' });
  ({ bookingId } = await center.bookClass(family, lesson));
  feedUrl = await createLink(family);
});

describe('an event', () => {
  test('at 10:00 in Tashkent starts at 05:00 UTC', async () => {
    const event = await fetchFirstEvent();

    expect(event.startDate.toString()).toBe('2027-03-02T05:00:00Z');
    expect(event.endDate.toString()).toBe('2027-03-02T05:45:00Z');
  });

  test.each([
    'Clap, stomp; sing "Boychechak"',
    'Играем, поём и рисуем; «Весёлая дойра» \\ для самых маленьких музыкантов',
  ])('keeps the title %s', async title => {
    await changeLesson({ title });

    expect((await fetchFirstEvent()).summary).toBe(`${title} (M.)`);
  });

  test("never holds the child's name", async () => {
    const feedText = await (await fetch(feedUrl)).text();

    expect(feedText).toContain('Doira Rhythms (M.)');
    expect(feedText).not.toContain('Madina');
  });

  test('is shared by siblings in one class', async () => {
    await center.bookClass(family, lesson, family.children[1]);

    const events = await fetchCalendarEvents(feedUrl);

    expect(events.map(event => event.summary)).toEqual(['Doira Rhythms (M., Т.)']);
  });

  test('has an alarm 2 hours before its start', async () => {
    const { component } = await fetchFirstEvent();

    const alarm = component.getFirstSubcomponent('valarm');
    expect(alarm.getFirstPropertyValue('trigger').toString()).toBe('-PT2H');
  });

  test("has the center's address in the subscriber's language", async () => {
    await saveProfile(center, family.uid, { language: 'ru' });
    await center.context.db
      .collection('centerInfo')
      .doc(CENTER_INFO_ID)
      .set({
        name: 'Doira',
        lat: 41.3,
        lng: 69.28,
        addressText: { en: '5 Navoi Street', ru: 'ул. Навои, 5', uz: '' },
      });

    expect((await fetchFirstEvent()).location).toBe('Doira, ул. Навои, 5');
  });

  test('has no location until staff enter the address', async () => {
    expect((await fetchFirstEvent()).location).toBeNull();
  });

  test('keeps its UID when the center moves the class', async () => {
    const { uid } = await fetchFirstEvent();

    await changeLesson({ start: '2027-03-02T12:00:00', end: '2027-03-02T12:45:00' });

    const movedEvent = await fetchFirstEvent();
    expect(movedEvent.uid).toBe(uid);
    expect(movedEvent.startDate.toString()).toBe('2027-03-02T07:00:00Z');
  });

  test('is removed when the family cancels', async () => {
    await center.call('cancelBooking', { bookingId }, family);

    expect(await fetchCalendarEvents(feedUrl)).toEqual([]);
  });

  test('is removed when the center cancels the class', async () => {
    await changeLesson({ isCancelled: true });

    expect(await fetchCalendarEvents(feedUrl)).toEqual([]);
  });
});

describe('the link', () => {
  test('is the same when it is requested again', async () => {
    expect(await createLink(family)).toBe(feedUrl);
  });

  test('answers 404 once revoked, even after a new one is made', async () => {
    await center.call('revokeCalendarLink', {}, family);
    const newUrl = await createLink(family);

    expect((await fetch(feedUrl)).status).toBe(404);
    expect(await fetchCalendarEvents(newUrl)).toHaveLength(1);
  });

  test('answers 404 once the account is deleted', async () => {
    await center.context.db.collection('users').doc(family.uid).delete();

    expect((await fetch(feedUrl)).status).toBe(404);
  });

  test('answers 404 if it was copied incompletely', async () => {
    expect((await fetch(feedUrl.slice(0, -10))).status).toBe(404);
  });

  test('tells the 61st request in an hour when to try again', async () => {
    for (const _ of range(60)) await fetchCalendarEvents(feedUrl);

    const response = await fetch(feedUrl);

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toBe('3600');
  });

  test("of another family has none of this family's classes", async () => {
    const otherUrl = await createLink(await center.enrollFamily());

    expect(await fetchCalendarEvents(otherUrl)).toEqual([]);
  });
});

describe('a second adult', () => {
  let father;
  let fatherUrl;

  beforeEach(async () => {
    father = await center.signIn(FATHER_PHONE);
    fatherUrl = await createLink(father);
  });

  test('keeps their feed when the owner revokes her own link', async () => {
    await center.call('revokeCalendarLink', {}, family);

    expect(await fetchCalendarEvents(fatherUrl)).toHaveLength(1);
  });

  test('gets no events after losing access to the family', async () => {
    family.crmFamily.phones.pop();
    await center.sync();

    expect(await fetchCalendarEvents(fatherUrl)).toEqual([]);
  });

  test('gets no events after becoming a carer', async () => {
    await saveProfile(center, father.uid, { isCarer: true });

    expect(await fetchCalendarEvents(fatherUrl)).toEqual([]);
  });

  test('cannot request a link as a carer', async () => {
    await saveProfile(center, father.uid, { isCarer: true });

    expect(await getOutcome(createLink(father))).toBe('forbidden');
  });
});
