import { HOUR_MS } from '../../domain/time';
import { parsePassToken } from '../../server/src/services/pass/passToken';
import { expect, test } from '../support/browserTests';
import { scanScreen } from '../support/qrCode';

async function openWithSavedPass(center, openPhone, familyFields) {
  const family = await center.enrollFamily(familyFields);
  await center.sync();
  const phone = await openPhone(family.phone);
  await phone.waitUntilSaved('issuedAt');
  await phone.waitUntilSaved('Regular 8');
  return { family, phone };
}

test('check 7: the pass shows in airplane mode, and after a restart with a backend that hangs', async ({
  center,
  openPhone,
}) => {
  const { family, phone } = await openWithSavedPass(center, openPhone);
  const { token } = await center.readDocument('passes', family.child.id);

  await phone.setOffline(true);
  await phone.tap('Pass', 'tab');
  await expect.poll(() => scanScreen(phone)).toBe(token);

  await phone.restartWithHangingBackend();
  await phone.tap('Pass', 'tab');
  await expect(phone.getByText('Regular 8 · 8 classes left')).toBeVisible();
  await expect.poll(() => scanScreen(phone)).toBe(token);
});

test('a pass that expired offline asks for a connection', async ({ center, openPhone }) => {
  const { phone } = await openWithSavedPass(center, openPhone);
  await phone.page.clock.setSystemTime(Date.now() + 25 * HOUR_MS);

  await phone.restartWithHangingBackend();
  await phone.tap('Pass', 'tab');

  await expect(phone.getByText('Connect to refresh pass')).toBeVisible();
});

test("a swipe shows the sibling's pass", async ({ center, openPhone }) => {
  const { family, phone } = await openWithSavedPass(center, openPhone, {
    children: [{ name: 'Hasan' }, { name: 'Husan' }],
  });
  await phone.tap('Pass', 'tab');

  await phone.drag(phone.getByRole('img', 'QR pass for Hasan'), { deltaX: -280 });

  await expect(phone.getByRole('checkbox', 'Husan')).toBeChecked();
  await expect
    .poll(
      async () => parsePassToken(center.context.settings, (await scanScreen(phone)) ?? '')?.childId,
    )
    .toBe(family.children[1].id);
});

test('brightness is full on the pass and returns on leaving it', async ({ center, openPhone }) => {
  const { phone } = await openWithSavedPass(center, openPhone);
  const body = phone.page.locator('body');

  await phone.tap('Pass', 'tab');
  await expect(body).toHaveAttribute('data-brightness', 'full');
  await phone.tap('More', 'tab');

  await expect(body).not.toHaveAttribute('data-brightness');
});
