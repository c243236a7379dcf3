import { getOutcome, saveChild, saveProfile, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

async function enrollAndSync() {
  const family = await center.enrollFamily();
  await center.sync();
  return { ...family, crmChild: family.crmFamily.children[0] };
}

describe('edits', () => {
  test("a child's new name reaches the CRM", async () => {
    const { child, crmChild } = await enrollAndSync();
    await saveChild(center, child.id, { name: 'Madinabonu' });

    await center.sync();

    expect(crmChild.name).toBe('Madinabonu');
  });

  test('a profile edit reaches the CRM', async () => {
    const { uid, crmFamily } = await enrollAndSync();
    await saveProfile(center, uid, { email: 'dilnoza@example.com' });

    await center.sync();

    expect(crmFamily.email).toBe('dilnoza@example.com');
  });

  test("the desk's edit reaches the app", async () => {
    const { child, crmChild } = await enrollAndSync();
    crmChild.birthDate = '2023-07-07';

    await center.sync();

    expect((await center.readDocument('children', child.id)).birthDate).toBe('2023-07-07');
  });

  test("a parent's edit wins over the desk's edit of the same field", async () => {
    const { child, crmChild } = await enrollAndSync();
    await saveChild(center, child.id, { name: 'From parent' });
    crmChild.name = 'From desk';

    await center.sync();

    expect([crmChild.name, (await center.readDocument('children', child.id)).name]).toEqual([
      'From parent',
      'From parent',
    ]);
  });

  test('a new child whose save lost its response is one child on each side', async () => {
    const { uid, crmFamily } = await enrollAndSync();
    await saveChild(center, 'second', { parentId: uid, name: 'Amir', birthDate: '2022-01-01' });
    center.crmTransport.fault = 'dropWriteResponse';
    await center.sync();
    await saveChild(center, 'second', { name: 'Amirxon' });
    center.crmTransport.fault = 'none';

    await center.sync();

    expect(crmFamily.children.map(child => child.name)).toEqual(['Madina', 'Amirxon']);
    expect(await center.readCollection('children')).toHaveLength(2);
  });

  test('the nightly audit sends an edit whose trigger was lost', async () => {
    const { child, crmChild } = await enrollAndSync();
    await center.sync();
    await center.context.db
      .collection('children')
      .doc(child.id)
      .set({ name: 'Madinabonu' }, { merge: true });

    await center.sync('audit');

    expect(crmChild.name).toBe('Madinabonu');
  });
});

describe('deleteChild', () => {
  const deleteChild = (caller, child) => center.call('deleteChild', { childId: child.id }, caller);

  test('is refused while the child has a future booking', async () => {
    const family = await center.enrollFamily();
    await center.bookClass(family, await center.publishClass());

    expect(await getOutcome(deleteChild(family, family.child))).toBe('child_has_bookings');
  });

  test('is refused for another family', async () => {
    const [family, stranger] = [await center.enrollFamily(), await center.enrollFamily()];

    expect(await getOutcome(deleteChild(stranger, family.child))).toBe('child_not_found');
  });

  test('sync does not bring the child back', async () => {
    const family = await center.enrollFamily();
    await deleteChild(family, family.child);

    await center.sync('audit');

    expect(await center.readCollection('children')).toMatchObject([{ isArchived: true }]);
  });

  test('a deleted child cannot be booked', async () => {
    const family = await center.enrollFamily();
    await deleteChild(family, family.child);

    expect(await getOutcome(center.bookClass(family, await center.publishClass()))).toBe(
      'child_not_found',
    );
  });
});
