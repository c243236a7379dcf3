import { getOutcome, saveChild, setUpCenter } from '../../support/serverTests';

const MOTHER_PHONE = '+998901110001';
const FATHER_PHONE = '+998901110002';
const center = setUpCenter();

describe('first sign-in', () => {
  test('an unknown number gets an empty profile', async () => {
    const { uid } = await center.signIn(MOTHER_PHONE);

    expect(await center.readDocument('users', uid)).toMatchObject({ name: '', crmId: null });
  });

  test('a known number brings its children and memberships', async () => {
    const { uid } = await center.enrollFamily({ membership: { remaining: 5 } });

    expect(await center.readCollection('children')).toMatchObject([
      { name: 'Madina', parentId: uid },
    ]);
    expect(await center.readCollection('memberships')).toMatchObject([
      { remaining: 5, parentId: uid },
    ]);
  });

  test('a known number brings visits older than the sync window', async () => {
    const { children } = center.desk.addFamily({ phones: [MOTHER_PHONE] });
    center.crm.setBookingStatus(
      children[0].id,
      center.desk.addClass({ day: '2026-06-02' }).id,
      'attended',
    );

    await center.signIn(MOTHER_PHONE);

    expect(await center.readCollection('bookings')).toMatchObject([
      { status: 'attended', source: 'desk' },
    ]);
  });

  test('a history that failed to load arrives with the next sync', async () => {
    const { children } = center.desk.addFamily({ phones: [MOTHER_PHONE] });
    center.crm.setBookingStatus(
      children[0].id,
      center.desk.addClass({ day: '2026-06-02' }).id,
      'attended',
    );
    center.crmTransport.beforeResponse = name =>
      (center.crmTransport.fault = name === 'lookUpPhone' ? 'none' : 'malformed');
    await center.signIn(MOTHER_PHONE);
    Object.assign(center.crmTransport, { fault: 'none', beforeResponse: undefined });

    await center.sync();

    expect(await center.readCollection('bookings')).toHaveLength(1);
  });

  test('a number that the CRM spells differently is still known', async () => {
    center.desk.addFamily({ phones: ['(90) 111-00-01', 'no phone'] });

    await center.signIn(MOTHER_PHONE);

    expect(await center.readCollection('children')).toHaveLength(1);
  });

  test('siblings get different avatars and colours', async () => {
    await center.enrollFamily({ children: [{ name: 'Hasan' }, { name: 'Husan' }] });

    const [first, second] = await center.readCollection('children');
    expect(first.avatar).not.toBe(second.avatar);
    expect(first.color).not.toBe(second.color);
  });
});

test('a family that never signed in is not copied', async () => {
  center.desk.addMembership(center.desk.addFamily().children[0].id);

  await center.sync();

  expect([
    await center.readCollection('children'),
    await center.readCollection('memberships'),
  ]).toEqual([[], []]);
});

describe('the desk enters a family that has already signed in', () => {
  async function addChildInApp(name) {
    const { uid } = await center.signIn(MOTHER_PHONE);
    await saveChild(center, 'local', { parentId: uid, name, birthDate: '2023-05-05' });
  }

  test('a child is matched by name and birth date, whatever the apostrophe', async () => {
    await addChildInApp("G'ayrat");
    const { children } = center.desk.addFamily({
      phones: [MOTHER_PHONE],
      children: [{ name: 'gʻayrat', birthDate: '2023-05-05' }],
    });

    await center.sync();

    expect(await center.readCollection('children')).toMatchObject([
      { id: 'local', crmId: children[0].id },
    ]);
  });

  test('twins stay two', async () => {
    await addChildInApp('Hasan');
    const twins = ['Husan', 'Hasan'].map(name => ({ name, birthDate: '2023-05-05' }));
    center.desk.addFamily({ phones: [MOTHER_PHONE], children: twins });

    await center.sync();

    expect((await center.readCollection('children')).map(child => child.name).sort()).toEqual([
      'Hasan',
      'Husan',
    ]);
  });

  test('a namesake in another family is not matched', async () => {
    await addChildInApp('Hasan');
    center.desk.addFamily({ children: [{ name: 'Hasan', birthDate: '2023-05-05' }] });

    await center.sync();

    expect(await center.readDocument('children', 'local')).not.toHaveProperty('crmId');
  });
});

describe('a family with two numbers', () => {
  const enrollMother = () => center.enrollFamily({ phones: [MOTHER_PHONE, FATHER_PHONE] });

  test('two sign-ins at once give one child and one membership', async () => {
    center.desk.addMembership(
      center.desk.addFamily({ phones: [MOTHER_PHONE, FATHER_PHONE] }).children[0].id,
    );

    await Promise.all([center.signIn(MOTHER_PHONE), center.signIn(FATHER_PHONE)]);

    expect(await center.readCollection('children')).toHaveLength(1);
    expect(await center.readCollection('memberships')).toHaveLength(1);
  });

  test("the second number can book the owner's child", async () => {
    const mother = await enrollMother();
    const father = await center.signIn(FATHER_PHONE);

    expect(
      await getOutcome(center.bookClass(father, await center.publishClass(), mother.child)),
    ).toBe('accepted');
  });

  test('the second number loses access when the desk removes it', async () => {
    const mother = await enrollMother();
    const father = await center.signIn(FATHER_PHONE);
    mother.crmFamily.phones.pop();

    expect(
      await getOutcome(center.bookClass(father, await center.publishClass(), mother.child)),
    ).toBe('child_not_found');
  });
});
