import { SAMPLE_LOGINS } from '../../../dev/sample/logins';

/** The sample center's eight weeks of history touch at most three months. */
const HISTORY_MONTH_COUNT = 3;

async function visitRoster({ phone, t, captureState, teacherClassLabel }) {
  await phone.tapFirst(teacherClassLabel);
  await captureState('roster');
  await phone.tap(t('teacher.announce'));
  await captureState('class-announcement');
  await phone.goBack();

  await phone.tap(t('material.deleteLabel', { title: 'Meet the doira' }));
  await captureState('delete-material');
  await phone.closeDialog();
  await phone.tap(t('material.add'));
  await captureState('material-form');
  await phone.tap(t('common.save'));
  await captureState('material-form-invalid');
}

async function visitEarnings({ phone, t, captureState }) {
  await phone.tap(t('teacher.earnings'), 'tab');
  await captureState('earnings');
  for (let index = 0; index < HISTORY_MONTH_COUNT; index++) {
    await phone.tap(t('common.previousMonth'));
  }
  await captureState('earnings-empty');
}

export async function walkAsTeacher(walk) {
  const { phone, t, captureState } = walk;
  await phone.signIn(SAMPLE_LOGINS.teacher.phone);
  await captureState('classes');
  await visitRoster(walk);
  await visitEarnings(walk);
  await phone.tap(t('teacher.feedback'), 'tab');
  await captureState('feedback');
  await phone.tap(t('more.messages'), 'tab');
  await captureState('threads');
  await phone.tap(t('more.title'), 'tab');
  await captureState('more');
}
