export async function walkAsCarer({ phone, t, captureState, carerPhone }) {
  await phone.signIn(carerPhone);
  await captureState('classes');
  await phone.tap(t('pass.title'), 'tab');
  await captureState('pass');
  await phone.tap(t('more.title'), 'tab');
  await captureState('more');
  await phone.tap(t('adults.title'));
  await captureState('adults');
  await phone.tapFirst(t('adults.leave.action'));
  await captureState('leave-family');
}
