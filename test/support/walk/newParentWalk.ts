import { HOUR_MS } from '../../../domain/time';
import { visitMenuRows } from './menuRows';

const CHILD_NAME = 'Muhammadyusuf';
const CHILD_AGE_DAYS = 1200;

async function visitSignIn({ phone, t, captureState, center }) {
  const unknownNumber = `+99895${String(center.sms.messages.length).padStart(7, '0')}`;
  await phone.getByRole('textbox', t('auth.phone')).waitFor();
  await captureState('phone');
  await phone.fill(t('auth.phone'), '90 123');
  await phone.tap(t('auth.getCode'));
  await captureState('phone-invalid');
  await phone.fill(t('auth.phone'), unknownNumber);
  await phone.tap(t('auth.getCode'));
  await captureState('consent');
  await phone.tapInDialog(t('privacy.agree'));
  await phone.getByRole('textbox', t('auth.code')).waitFor();
  await captureState('code');

  const code = center.readLastCode(unknownNumber);
  await phone.fill(t('auth.code'), code === '123456' ? '654321' : '123456');
  await captureState('code-wrong');
  await phone.fill(t('auth.code'), code);
  await phone.getByText(t('family.emptyTitle')).waitFor();
  await phone.tap(t('schedule.title'), 'tab');
  await captureState('schedule');
  return unknownNumber;
}

async function declineInvitation({ phone, t, captureState, center }, phoneNumber) {
  const inviter = await center.enrollFamily({ membership: null });
  await center.call('inviteAdult', { phone: phoneNumber, access: 'carer' }, inviter);
  await phone.tapFirst(t('adults.youAreInvited'));
  await captureState('invitation');
  await phone.tapFirst(t('adults.decline.action'));
  await phone.tapInDialog(t('adults.decline.action'));
  await phone.getByText(t('adults.emptyTitle')).waitFor();
  await phone.goBack();
}

async function visitEmptyScreens(walk) {
  const { phone, t, captureState } = walk;
  await phone.tap(t('pass.title'), 'tab');
  await captureState('pass-empty');
  await phone.tap(t('more.title'), 'tab');
  await visitMenuRows(walk, {
    'bookings-empty': t('booking.myBookings'),
    'payments-empty': t('more.payments'),
    'notices-empty': t('notice.title'),
  });

  await phone.tap(t('adults.title'));
  await captureState('adults-empty');
  await phone.tap(t('adults.invite'));
  await captureState('invite-adult');
  await phone.goBack();
  await phone.goBack();

  await phone.tapFirst(t('more.messages'));
  await phone.tapFirst(t('message.frontDesk'));
  await captureState('thread-empty');
}

async function addChild({ phone, t, captureState, center }) {
  await phone.tap(t('family.title'), 'tab');
  await captureState('children-empty');
  await phone.tap(t('family.addChild'));
  await phone.tap(t('common.save'));
  await captureState('child-form-invalid');
  await phone.fill(t('family.childName'), CHILD_NAME);
  await phone.pickDate(t('family.birthDate'), center.desk.getDayFromToday(-CHILD_AGE_DAYS));
  await phone.goBack();
  await captureState('discard-changes');
  await phone.closeDialog();
  await phone.tap(t('common.save'));

  await phone.tapFirst(CHILD_NAME);
  await captureState('child-card-empty');
  await phone.tap(t('family.deleteChild'));
  await captureState('delete-child');
  await phone.closeDialog();
  await phone.tap(t('membership.title'), 'tab');
  await captureState('membership-empty');
}

async function findClass({ phone, t, captureState, openClassLabel }) {
  await phone.tap(t('schedule.title'), 'tab');
  await phone.tap(t('schedule.showList'));
  await phone.tap(t('common.tomorrow'), 'radio');
  await phone.tap(t('schedule.programs.play'), 'checkbox');
  await phone.tap(CHILD_NAME, 'checkbox');
  await phone.getByText(t('schedule.noMatch')).waitFor();
  await captureState('schedule-no-match');
  await phone.tap(t('schedule.programs.play'), 'checkbox');
  await phone.tapFirst(openClassLabel);
  await captureState('class-no-package');
}

/** The states that would end the purchase, as fields to store for a moment. */
function buildInvoiceStates({ createdAt, expiresAt }) {
  return {
    held: { provider: 'payme', holdExpiresAt: expiresAt },
    expired: { expiresAt: createdAt - HOUR_MS },
    cancelled: { status: 'cancelled' },
    refunded: { status: 'paid', provider: 'click', paidAt: createdAt, refundedAt: createdAt },
  };
}

async function buyPackage({ phone, t, captureState, center }) {
  await phone.tapFirst(t('membership.buy'));
  await phone.tapFirst('Regular 8', 'radio');
  await captureState('buy-package');
  await phone.tap(t('payment.share'));
  await phone.getByText(t('payment.hints.pending')).waitFor();
  await captureState('invoice');
  await phone.tap(t('payment.cancel'));
  await captureState('cancel-invoice');
  await phone.closeDialog();

  const sharedText = await phone.readSharedText();
  const invoices = await center.readCollection('invoices');
  const invoice = invoices.find(({ payLink }) => sharedText.endsWith(payLink));
  const reference = center.context.db.collection('invoices').doc(invoice.id);
  for (const [state, fields] of Object.entries(buildInvoiceStates(invoice))) {
    await reference.set({ ...invoice, ...fields });
    await phone
      .getByText(t(`payment.states.${state}`))
      .first()
      .waitFor();
    await captureState(`invoice-${state}`);
  }
  await reference.set(invoice);
  await center.click.declinePayment(invoice);
  await phone.getByText(t('payment.hints.failed')).waitFor();
  await captureState('invoice-failed');
  await center.payme.payInvoice(invoice);
  await phone.getByText(t('payment.hints.paid')).waitFor();
  await captureState('invoice-paid');
  await phone.tap(t('common.done'));
}

async function bookClass({ phone, t, captureState }) {
  const bookLabel = t('booking.bookFor', { names: CHILD_NAME });
  await phone.page.route('**/bookClass', route => route.abort(), { times: 1 });
  await phone.tap(bookLabel);
  await captureState('booking-failed');
  await phone.closeDialog();
  await phone.tap(bookLabel);
  await phone.getByText(t('booking.allBooked')).waitFor();
  await captureState('booking-confirmed');
  await phone.closeDialog();
}

async function visitBookingActions({ phone, t, captureState }) {
  await phone.tapFirst(t('booking.cancel'));
  await captureState('cancel-booking');
  await phone.closeDialog();

  await phone.tapFirst(t('booking.move'));
  await phone.tap(t('common.today'), 'radio');
  await captureState('move-booking');
  await phone
    .getByRole('button', /\d\d:\d\d–/)
    .first()
    .tap();
  await captureState('move-booking-confirmation');
  await phone.closeDialog();
  await phone.goBack();

  await phone.tap(t('booking.everyWeekPermanent'), 'radio');
  await phone.tap(t('booking.bookFor', { names: CHILD_NAME }));
  await captureState('series-confirmed');
}

/** Each run signs in with a new number, so it can add a child, pay and book. */
export async function walkAsNewParent(walk) {
  await declineInvitation(walk, await visitSignIn(walk));
  await visitEmptyScreens(walk);
  await addChild(walk);
  await findClass(walk);
  await buyPackage(walk);
  await bookClass(walk);
  await visitBookingActions(walk);
}
