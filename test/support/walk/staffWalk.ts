import { SAMPLE_LOGINS } from '../../../dev/sample/logins';
import { visitMenuRows } from './menuRows';

async function visitInbox({ phone, t, captureState }) {
  await captureState('requests');
  await phone.tapFirst(t('payment.inbox.markDone'));
  await captureState('close-request');
  await phone.closeDialog();
  await phone.tapFirst(t('more.payments'), 'radio');
  await captureState('payments');
  await phone.tapFirst(t('payment.inbox.refund'));
  await captureState('refund');
  await phone.closeDialog();
}

async function visitCheckIn({ phone, t, captureState, passToken }) {
  async function scanCode(text) {
    await phone.fill(t('staff.passCode'), text);
    await phone.page.keyboard.press('Enter');
  }

  await phone.tap(t('staff.checkIn'), 'tab');
  await captureState('check-in');
  await phone.tap(t('staff.scanner'), 'radio');
  await scanCode(passToken);
  await captureState('check-in-valid');
  await scanCode('4780000000017');
  await captureState('check-in-invalid');
}

async function visitContent(walk) {
  const { phone, t, captureState } = walk;
  await phone.tap(t('staff.content'), 'tab');
  await captureState('content');
  await visitMenuRows(walk, {
    'contacts-form': t('center.contacts'),
    'philosophy-form': t('center.philosophy'),
    'program-form': t('schedule.programs.music'),
  });
}

async function visitMessages({ phone, t, captureState }) {
  await phone.tapFirst(t('more.messages'));
  await captureState('threads');
  await phone.tapFirst(t('message.reports'));
  await captureState('reports');
  await phone.tap(t('message.reportStatuses.resolved'), 'radio');
  await captureState('reports-empty');
  await phone.goBack();
  await phone.tapFirst(t('message.announcements'));
  await phone.tap(t('message.announceToEveryone'));
  await captureState('announcement-form');
}

export async function walkAsStaff(walk) {
  const { phone, t, captureState } = walk;
  await phone.signIn(SAMPLE_LOGINS.staff.phone);
  await visitInbox(walk);
  await visitCheckIn(walk);
  await phone.tap(t('more.classes'), 'tab');
  await captureState('classes');
  await visitContent(walk);
  await phone.tap(t('more.title'), 'tab');
  await captureState('more');
  await visitMessages(walk);
}
