import { expect, test } from '../support/browserTests';
import { STAFF_MEMBER, TEACHER } from '../support/crmDesk';

const SETTLE_DELAY_MS = 1000;

for (const employee of [TEACHER, STAFF_MEMBER]) {
  test(`the ${employee.role} Classes tab opens on today and stays there`, async ({
    center,
    openPhone,
  }) => {
    await center.sync();
    const phone = await openPhone(employee.phone);

    await phone.tap(/classes/i, 'tab');

    const today = phone.getByRole('radio', 'Today');
    const initialBox = await today.boundingBox();
    await phone.page.waitForTimeout(SETTLE_DELAY_MS);
    await expect(today).toBeInViewport({ ratio: 1 });
    expect((await today.boundingBox()).x).toBe(initialBox.x);
  });
}
