import { CENTER_INFO_ID } from '../../../domain/center/centerInfo';
import { formatMoney } from '../../../domain/money';
import { DAY_MS } from '../../../domain/time';
import { enrollWithInvoice } from '../../support/payments';
import { setUpCenter } from '../../support/serverTests';

const center = setUpCenter();
let family, invoice;

beforeEach(async () => {
  ({ family, invoice } = await enrollWithInvoice(center));
});

async function fetchPage(pathSuffix = '', acceptLanguage = 'en') {
  const response = await fetch(invoice.payLink + pathSuffix, {
    headers: { 'Accept-Language': acceptLanguage },
  });
  return response.text();
}

const saveCenterName = name =>
  center.context.db
    .collection('centerInfo')
    .doc(CENTER_INFO_ID)
    .set({ name, phone: '+998712000000' });

test('shows the center, the package, the amount and both providers', async () => {
  await saveCenterName('Quyosh');

  const html = await fetchPage();

  for (const text of [
    'Quyosh',
    'Regular 8',
    formatMoney(1_200_000, 'en'),
    'Pay with Payme',
    'Pay with Click',
  ]) {
    expect(html).toContain(text);
  }
});

test('shows nothing about the child or the family', async () => {
  const html = await fetchPage();

  for (const text of ['Madina', 'Dilnoza', family.phone, family.uid, family.child.id]) {
    expect(html).not.toContain(text);
  }
});

test.each([
  ['', 'de, ru-RU;q=0.9', 'Ожидает оплаты'],
  ['/uz', 'ru', 'Toʻlov kutilmoqda'],
  ['/xx', 'de', 'Waiting for payment'],
])('path %j with Accept-Language %j reads %j', async (pathSuffix, acceptLanguage, expectedText) => {
  expect(await fetchPage(pathSuffix, acceptLanguage)).toContain(expectedText);
});

test.each([
  ['Paid. Thank you!', () => center.click.payInvoice(invoice)],
  ['A payment is in progress', () => center.click.beginPayment(invoice)],
  ['This link has expired', () => center.advanceTime(DAY_MS + 1)],
  [
    'This invoice was cancelled',
    () => center.call('cancelInvoice', { invoiceId: invoice.id }, family),
  ],
])('says %j and offers no checkout', async (expectedText, changeInvoice) => {
  await changeInvoice();

  const html = await fetchPage();

  expect(html).toContain(expectedText);
  expect(html).not.toContain('Pay with');
});

test('markup in a name stays text', async () => {
  await saveCenterName('<b>Art & Play</b>');

  expect(await fetchPage()).toContain('<h1>&lt;b&gt;Art &amp; Play&lt;/b&gt;</h1>');
});

test('the invoice id alone opens nothing', async () => {
  for (const token of ['', invoice.id, `${invoice.id}-${'0'.repeat(32)}`]) {
    const response = await fetch(`${center.context.settings.PUBLIC_URL}/pay/${token}`);
    expect(response.status).toBe(404);
  }
});

test('the link is not cached, indexed or sent as a referrer', async () => {
  const { headers } = await fetch(invoice.payLink);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
});
