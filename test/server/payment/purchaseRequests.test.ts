import { STAFF_MEMBER } from '../../support/crmDesk';
import { readMemberships } from '../../support/payments';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();
let family, staff, requestId;

const requestPurchase = (packageId = 'package-8') =>
  center.call('requestPurchase', { childId: family.child.id, packageId }, family);
const completeRequest = (note = 'Paid in cash', caller = staff) =>
  getOutcome(center.call('completePurchaseRequest', { requestId, note }, caller));
const readRequests = () => center.readCollection('purchaseRequests');

beforeEach(async () => {
  family = await center.enrollFamily({ membership: null });
  await center.sync();
  staff = await center.signIn(STAFF_MEMBER.phone);
  ({ requestId } = await requestPurchase());
});

test('a request tells staff whom to call and about what', async () => {
  expect(await readRequests()).toMatchObject([
    {
      status: 'open',
      contactName: 'Dilnoza Karimova',
      contactPhone: family.phone,
      childName: 'Madina',
      packageTitle: 'Regular 8',
    },
  ]);
});

test('a child has one open request per package', async () => {
  await Promise.all([
    requestPurchase(),
    requestPurchase('package-24'),
    requestPurchase('package-24'),
  ]);

  expect((await readRequests()).map(({ packageId }) => packageId).sort()).toEqual([
    'package-24',
    'package-8',
  ]);
});

test('marking it done records the note and notifies the family', async () => {
  await completeRequest();

  expect(await readRequests()).toMatchObject([{ status: 'done', staffNote: 'Paid in cash' }]);
  expect(await center.readCollection('notices')).toMatchObject([
    { kind: 'request_answered', parentId: family.uid, staffNote: 'Paid in cash' },
  ]);
});

test('marking it done never grants a membership', async () => {
  await completeRequest();

  expect(await readMemberships(center, family)).toEqual([]);
});

test('marking it done pulls the sale that staff entered in the CRM', async () => {
  center.desk.addMembership(family.child.crmId);

  await completeRequest();

  expect(await readMemberships(center, family)).toHaveLength(1);
});

test('it can be marked done while the CRM is down', async () => {
  center.crmTransport.fault = 'down';

  expect(await completeRequest()).toBe('accepted');
});

test('a second note does not replace the first', async () => {
  await completeRequest();

  expect(await completeRequest('No answer')).toBe('request_closed');
});

test('a parent cannot mark it done', async () => {
  expect(await completeRequest('Paid', family)).toBe('forbidden');
});

test('deleting the child withdraws it', async () => {
  await center.call('deleteChild', { childId: family.child.id }, family);

  expect(await readRequests()).toEqual([]);
});
