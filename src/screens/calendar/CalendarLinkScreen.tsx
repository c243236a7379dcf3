import { Platform } from 'react-native';
import { toGoogleCalendarUrl, toWebcalUrl } from '../../../domain/calendar/calendarLink';
import { CalendarLinkCard } from '../../components/calendar/CalendarLinkCard';
import { Callout, Card, Fact, IconDisc, Page, Row, SubmitButton, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';

const HINT_KEY = Platform.OS === 'ios' ? 'calendar.iosHint' : 'calendar.androidHint';

export function CalendarLinkScreen() {
  const { t } = useLocalization();
  const { backend, device } = useServices();
  const subscription = useAction(async () => {
    const { url } = await backend.callFunction('createCalendarLink', {});
    // Most Android phones have no app that handles the webcal scheme.
    await device.openUrl(toWebcalUrl(url)).catch(() => device.openUrl(toGoogleCalendarUrl(url)));
  });

  return (
    <Page
      title={t('calendar.title')}
      footer={<SubmitButton icon="calendar-plus" label={t('calendar.add')} action={subscription} />}
    >
      <Card>
        <Row>
          <IconDisc name="calendar-heart" size={48} />
          <Text role="heading" preset="barTitle">
            {t('calendar.heading')}
          </Text>
        </Row>
        <Fact icon="sync" text={t('calendar.followsChanges')} />
        <Fact icon="bell-outline" text={t('calendar.hasAlarm')} />
        <Fact icon="shield-lock-outline" text={t('calendar.showsInitial')} />
      </Card>
      <CalendarLinkCard />
      <Callout tone="info" text={t(HINT_KEY)} />
    </Page>
  );
}
