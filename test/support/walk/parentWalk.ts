import { SAMPLE_LOGINS } from '../../../dev/sample/logins';
import { getTestUrls } from '../stackCenter';
import { visitMenuRows } from './menuRows';

async function visitSchedule({ phone, t, captureState }) {
  await phone.getByText(t('review.prompt')).waitFor();
  await captureState('schedule');
  await phone.tap(t('schedule.zoomOut'));
  await captureState('schedule-zoomed-out');
  await phone.tap(t('schedule.showList'));
  await captureState('schedule-list');
  await phone.tap('Madina', 'checkbox');
  await captureState('schedule-filtered');

  await phone.tapFirst(t('notice.title'));
  await captureState('notices');
  await phone.goBack();

  await phone.tapFirst(t('review.prompt'));
  await captureState('rate-visit');
  await phone.tap(t('review.send'));
  await captureState('rate-visit-invalid');
  await phone.goBack();
}

async function visitClasses({ phone, t, captureState, ...sample }) {
  await phone.tapFirst(sample.bookedClassLabel);
  await phone.getByText(t('material.title')).waitFor();
  await captureState('class-booked');
  await phone.tapFirst(t('booking.cancel'));
  await captureState('cancel-late');
  await phone.closeDialog();
  await phone.goBack();

  await phone.tap(t('common.tomorrow'), 'radio');
  await phone.tapFirst(sample.fullClassLabel);
  await captureState('class-waitlisted');
  await phone.goBack();

  await phone.tapFirst(sample.openClassLabel);
  await captureState('class');
  await phone.tap(t('booking.everyWeekPermanent'), 'radio');
  await captureState('class-weekly');
  await phone.goBack();
}

async function visitChildren({ phone, t, captureState }) {
  await phone.tap(t('family.title'), 'tab');
  await captureState('children');
  await phone.tapFirst('Madina');
  await captureState('child-card');
  await phone.tap(t('common.edit'));
  await captureState('child-form');
  await phone.goBack();
  await phone.tap(t('family.deleteChild'));
  await captureState('delete-child-refused');
  await phone.closeDialog();

  await phone.tap(t('pass.title'), 'tab');
  await captureState('pass');
}

async function visitMembership({ phone, t, captureState }) {
  await phone.tap(t('membership.title'), 'tab');
  await captureState('membership');
  await phone.tap(t('membership.renew'));
  await captureState('renew');
  await phone.goBack();
  await phone.getByText(t('membership.attended')).first().tap();
  await captureState('visit');
  await phone.goBack();
}

async function visitBookings({ phone, t, captureState }) {
  await phone.tap(t('booking.myBookings'));
  await captureState('bookings');
  await phone.tap(t('booking.waitlist'), 'radio');
  await captureState('bookings-waitlist');
  await phone.tap(t('booking.everyWeek'), 'radio');
  await captureState('bookings-weekly');
  await phone.tapFirst(t('booking.stopSeries'));
  await captureState('cancel-series');
  await phone.closeDialog();
  await phone.goBack();
}

async function visitMessages({ phone, t, captureState }) {
  await phone.tapFirst(t('more.messages'));
  await captureState('threads');
  await phone.tapFirst(t('message.announcements'));
  await captureState('announcements');
  await phone.goBack();
  await phone.tapFirst(t('message.frontDesk'));
  await captureState('thread');
  await phone.tapFirst('Nargiza');
  await captureState('message');
  await phone.closeDialog();
  await phone.goBack();
  await phone.goBack();
}

async function visitMenuPages(walk) {
  const { phone, t, captureState } = walk;
  await visitMenuRows(walk, {
    'contact-details': 'Dilnoza',
    adults: t('adults.title'),
    payments: t('more.payments'),
    calendar: t('more.calendar'),
    'about-us': t('more.aboutUs'),
  });

  await phone.tap(t('more.development'));
  await captureState('development');
  await phone.tapFirst(t('schedule.programs.music'));
  await captureState('program');
  await phone.goBack();
  await phone.goBack();
}

async function visitAccount({ phone, t, captureState }) {
  await phone.tap(t('privacy.menuTitle'));
  await captureState('privacy');
  await phone.tap(t('privacy.deleteAccount'));
  await captureState('delete-account');
  await phone.closeDialog();
  await phone.goBack();
  await phone.tap(t('more.signOut'));
  await captureState('sign-out');
  await phone.closeDialog();
}

async function visitOfflineStates({ phone, t, captureState, openClassLabel }) {
  await phone.tap(t('schedule.title'), 'tab');
  await phone.page.route(`${getTestUrls().firestoreUrl}/**`, () => {});
  const unloadedDay = phone.page.getByRole('radio').nth(4);
  await unloadedDay.tap();
  await captureState('schedule-loading', { isLoading: true });

  await phone.setOffline(true);
  await captureState('schedule-not-saved');
  await phone.tap(t('common.tomorrow'), 'radio');
  await captureState('schedule-offline');
  await phone.tapFirst(openClassLabel);
  await captureState('class-offline');
  await phone.tap(t('pass.title'), 'tab');
  await captureState('pass-offline');
  await phone.tap(t('membership.title'), 'tab');
  await captureState('membership-offline');

  await phone.tap(t('pass.title'), 'tab');
  await phone.page.clock.fastForward('25:00:00');
  await phone.getByText(t('pass.connectToRefresh')).first().waitFor();
  await captureState('pass-expired');
}

/** Books and buys nothing, so that every language shows the same family. */
export async function walkAsParent(walk) {
  const { phone, t, captureState } = walk;
  await phone.signIn(SAMPLE_LOGINS.parent.phone);
  await visitSchedule(walk);
  await visitClasses(walk);
  await visitChildren(walk);
  await visitMembership(walk);
  await phone.tap(t('more.title'), 'tab');
  await captureState('more');
  await visitBookings(walk);
  await visitMessages(walk);
  await visitMenuPages(walk);
  await visitAccount(walk);
  await visitOfflineStates(walk);
}
