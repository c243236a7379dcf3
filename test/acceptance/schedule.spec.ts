import { expect, test } from '../support/browserTests';

const PHONE_NUMBER = '+998901234567';

const getGrid = phone => phone.page.getByTestId('schedule-grid');
const getTiles = phone => getGrid(phone).getByRole('button', { name: /\d\d:\d\d–/ });
const getTile = (phone, title) => phone.getByRole('button', new RegExp(`^${title},`));

async function openTomorrow(center, openPhone, phoneNumber = PHONE_NUMBER, contextOptions) {
  await center.sync();
  const phone = await openPhone(phoneNumber, contextOptions);
  await phone.tap('Tomorrow', 'radio');
  await expect(getTiles(phone).first()).toBeVisible();
  return phone;
}

/** Adds a class in each of three rooms for every hour from 09:00 to 17:00, titled like "A10". */
function addFullDay(center) {
  for (const [roomIndex, letter] of ['A', 'B', 'C'].entries()) {
    for (let hour = 9; hour <= 17; hour++) {
      center.desk.addClass({
        title: `${letter}${hour}`,
        roomId: `room-${roomIndex + 1}`,
        time: `${String(hour).padStart(2, '0')}:00`,
      });
    }
  }
}

async function measureHourHeight(phone) {
  const [first, second] = [
    await getTile(phone, 'B9').boundingBox(),
    await getTile(phone, 'B10').boundingBox(),
  ];
  return second.y - first.y;
}

test('check 3: Music and age 3–4 leave only matching classes, with their free places', async ({
  center,
  openPhone,
}) => {
  center.desk.addClass({ title: 'Drums', time: '09:00', booked: 3 });
  center.desk.addClass({ title: 'Songs', time: '11:00', booked: 8 });
  center.desk.addClass({ title: 'Older music', time: '12:00', ageLevelId: 'age-4-6' });
  center.desk.addClass({ title: 'Painting', program: 'art', roomId: 'room-3' });
  const phone = await openTomorrow(center, openPhone);

  await phone.tap('Music', 'checkbox');
  await phone.tap('Age 3–4', 'checkbox');

  await expect(getTiles(phone)).toHaveText([
    /^Drums.*3–4 yrs.*Malika Yusupova.*5 places left/,
    /^Songs.*Full/,
  ]);
});

test("a child's chip leaves the classes for that child's age", async ({ center, openPhone }) => {
  center.desk.addClass({ title: 'Drums' });
  center.desk.addClass({ title: 'Older music', time: '12:00', ageLevelId: 'age-4-6' });
  const phone = await openTomorrow(center, openPhone, (await center.enrollFamily()).phone);

  await phone.tap('Madina', 'checkbox');

  await expect(getTiles(phone)).toHaveText([/^Drums/]);
});

test('a filter that matches nothing says so and can be cleared', async ({ center, openPhone }) => {
  center.desk.addClass();
  const phone = await openTomorrow(center, openPhone);

  await phone.tap('Art', 'checkbox');
  await expect(phone.getByText('No classes match')).toBeVisible();
  await phone.tap('Show all classes');

  await expect(getTiles(phone)).toHaveCount(1);
});

test('a 10:00 class reads 10:00 in Los Angeles', async ({ center, openPhone }) => {
  center.desk.addClass({ time: '10:00' });

  const phone = await openTomorrow(center, openPhone, PHONE_NUMBER, {
    timezoneId: 'America/Los_Angeles',
  });

  await expect(getTiles(phone)).toContainText('10:00');
});

test.describe('gestures', () => {
  let phone;
  test.beforeEach(async ({ center, openPhone }) => {
    addFullDay(center);
    center.desk.addClass({ title: 'Next day', day: center.desk.getDayFromToday(2) });
    phone = await openTomorrow(center, openPhone);
  });

  test('check 4: pinching out scales the grid up to 2× and stops there', async () => {
    const initialHeight = await measureHourHeight(phone);

    await phone.pinch(getGrid(phone), { fromDistance: 40, toDistance: 340 });
    await expect.poll(() => measureHourHeight(phone)).toBeCloseTo(initialHeight * 2, 0);
    await phone.pinch(getGrid(phone), { fromDistance: 40, toDistance: 340 });

    await expect.poll(() => measureHourHeight(phone)).toBeCloseTo(initialHeight * 2, 0);
  });

  test('pinching in stops at 0.5×', async () => {
    const initialHeight = await measureHourHeight(phone);

    await phone.pinch(getGrid(phone), { fromDistance: 340, toDistance: 40 });

    await expect.poll(() => measureHourHeight(phone)).toBeCloseTo(initialHeight / 2, 0);
  });

  test('the grid scales while the fingers are still down', async () => {
    const initialHeight = await measureHourHeight(phone);

    await phone.pinch(getGrid(phone), { fromDistance: 100, toDistance: 200 }, () =>
      expect.poll(() => measureHourHeight(phone)).toBeGreaterThan(initialHeight * 1.2),
    );
  });

  test('the class between the fingers stays there', async () => {
    const focalPoint = await phone.findCenterPoint(getTile(phone, 'B11'));

    await phone.pinch(getTile(phone, 'B11'), { fromDistance: 40, toDistance: 300 });

    await expect(phone.getByRole('button', 'Zoom in')).toBeDisabled();
    const { x, y } = await phone.findCenterPoint(getTile(phone, 'B11'));
    expect(Math.hypot(x - focalPoint.x, y - focalPoint.y)).toBeLessThan(15);
  });

  test('the zoom buttons do what a pinch does', async () => {
    const initialHeight = await measureHourHeight(phone);

    await phone.tap('Zoom in');

    await expect.poll(() => measureHourHeight(phone)).toBeCloseTo(initialHeight * 1.5, 0);
  });

  test('a swipe opens the next day', async () => {
    await phone.drag(getGrid(phone), { deltaX: -220 });

    await expect(getTiles(phone)).toHaveText([/^Next day/]);
  });

  test('when zoomed in, a sideways drag scrolls the rooms and keeps the day', async () => {
    await phone.tap('Zoom in');
    await expect(getTile(phone, 'C9')).not.toBeInViewport({ ratio: 0.5 });

    await phone.drag(getGrid(phone), { deltaX: -220 });

    await expect(getTile(phone, 'C9')).toBeInViewport({ ratio: 0.9 });
  });

  test('a drag upward scrolls to later classes under pinned room names', async () => {
    await phone.drag(getGrid(phone), { deltaY: -400 });

    await expect(getTile(phone, 'A15')).toBeInViewport();
    await expect(phone.getByText('Quyosh')).toBeInViewport();
  });

  test('a pull downward brings what changed in the CRM', async ({ center }) => {
    center.crm.classes.forEach(storedClass => (storedClass.booked = 7));
    await center.context.db
      .collection('syncStatus')
      .doc('current')
      .set({ scheduleSyncedAt: 0 }, { merge: true });

    await phone.drag(getGrid(phone), { deltaY: 240 });

    await expect(getTile(phone, 'A9')).toContainText('1 place left');
  });
});
