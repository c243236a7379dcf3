import { range } from 'es-toolkit';
import { DAY_MS } from '../../../domain/time';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const ADULT_PHONE = '+998901110002';
const center = setUpCenter();

let owner;
beforeEach(async () => {
  owner = await center.enrollFamily();
});

const inviteAdult = (access, phone = ADULT_PHONE, caller = owner) =>
  center.call('inviteAdult', { phone, access }, caller);
const tryBooking = async adult =>
  getOutcome(center.bookClass(adult, await center.publishClass(), owner.child));

describe('an invitation', () => {
  test('is announced by SMS to the typed number', async () => {
    await inviteAdult('coparent', '90 111 00 02');

    expect(center.sms.messages).toMatchObject([{ to: ADULT_PHONE }]);
  });

  test('gives no access before it is accepted', async () => {
    await inviteAdult('coparent');

    expect(await tryBooking(await center.signIn(ADULT_PHONE))).toBe('child_not_found');
  });

  test.each([
    [7 * DAY_MS, 'accepted'],
    [7 * DAY_MS + 1, 'invitation_expired'],
  ])('after %i ms is %s', async (elapsedMs, expected) => {
    const invitation = await inviteAdult('coparent');
    center.advanceTime(elapsedMs);

    expect(
      await getOutcome(
        center.call('acceptInvitation', invitation, await center.signIn(ADULT_PHONE)),
      ),
    ).toBe(expected);
  });

  test('cannot be accepted from another number', async () => {
    const invitation = await inviteAdult('coparent');

    expect(
      await getOutcome(
        center.call('acceptInvitation', invitation, await center.signIn('+998901110003')),
      ),
    ).toBe('invitation_not_found');
  });

  test('cannot hide the children that the invitee already has', async () => {
    const invitee = await center.enrollFamily({ phones: [ADULT_PHONE] });

    expect(
      await getOutcome(center.call('acceptInvitation', await inviteAdult('carer'), invitee)),
    ).toBe('has_own_family');
  });

  test('for a sixth adult is refused', async () => {
    for (const index of range(5)) await inviteAdult('carer', `+99890555000${index}`);

    expect(await getOutcome(inviteAdult('carer'))).toBe('too_many_adults');
  });
});

describe('a co-parent', () => {
  let coparent;
  beforeEach(async () => {
    coparent = await center.addAdult(owner, 'coparent');
  });

  test('books', async () => {
    expect(await tryBooking(coparent)).toBe('accepted');
  });

  test('cannot invite others', async () => {
    expect(await getOutcome(inviteAdult('carer', '+998901110003', coparent))).toBe('forbidden');
  });

  test('cannot delete a child', async () => {
    expect(
      await getOutcome(center.call('deleteChild', { childId: owner.child.id }, coparent)),
    ).toBe('child_not_found');
  });

  test('loses access at once when revoked', async () => {
    await center.call('removeAdult', { adultId: coparent.adultId }, owner);

    expect(await tryBooking(coparent)).toBe('child_not_found');
  });
});

describe('a carer', () => {
  let carer;
  beforeEach(async () => {
    carer = await center.addAdult(owner, 'carer');
  });

  test('cannot book', async () => {
    expect(await tryBooking(carer)).toBe('child_not_found');
  });

  test('cannot cancel', async () => {
    const { bookingId } = await center.bookClass(owner, await center.publishClass());

    expect(await getOutcome(center.call('cancelBooking', { bookingId }, carer))).toBe(
      'booking_not_found',
    );
  });

  test('refreshes the pass', async () => {
    expect(await getOutcome(center.call('issuePass', { childId: owner.child.id }, carer))).toBe(
      'accepted',
    );
  });
});

test('a revoked number that the CRM still lists does not join again', async () => {
  owner.crmFamily.phones.push(ADULT_PHONE);
  await center.signIn(ADULT_PHONE);
  const [{ id: adultId }] = await center.readCollection('familyAdults');
  await center.call('removeAdult', { adultId }, owner);

  expect(await tryBooking(await center.signIn(ADULT_PHONE))).toBe('child_not_found');
});
