import { enrollWithInvoice } from '../../support/payments';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter({ settings: { PAYME_KEY: undefined, CLICK_SECRET_KEY: '' } });

test.each(['', 'undefined'])('Payme refuses the key %j', async key => {
  const { invoice } = await enrollWithInvoice(center);

  const { error } = await center.payme.callMethod(
    'CreateTransaction',
    center.payme.buildTransaction(invoice),
    `Paycom:${key}`,
  );

  expect(error.code).toBe(-32504);
});

test.each(['', 'undefined'])('Click refuses a call signed with %j', async secretKey => {
  const { invoice } = await enrollWithInvoice(center);

  const { error } = await center.click.sendFields(
    { ...center.click.buildTransaction(invoice), action: '0' },
    secretKey,
  );

  expect(error).toBe(-1);
});

test('the log names the missing setting', async () => {
  await enrollWithInvoice(center);

  await center.payme.callMethod('GetStatement', { from: 0, to: 1 });

  expect(center.logEntries).toContainEqual({
    event: 'paymentCallback.missingSettings',
    names: 'PAYME_KEY',
  });
});

test('an invoice has no checkout URL', async () => {
  const { invoice } = await enrollWithInvoice(center);

  expect(invoice).toMatchObject({ paymeUrl: null, clickUrl: null });
});

test('booking still works', async () => {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass();

  expect(await getOutcome(center.bookClass(family, lesson))).toBe('accepted');
});
