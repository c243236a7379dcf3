import { useUid } from '../../hooks/auth/useUid';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { calendarLinkListener } from '../../store/slices/calendarSlice';
import { tones } from '../../theme';
import { Badge, Card, LoadingState, Row, SubmitButton, Text } from '../ui';
import { RevokeLinkButton } from './RevokeLinkButton';

export function CalendarLinkCard() {
  const { t } = useLocalization();
  const { backend, device } = useServices();
  const hasLink = useAppSelector(state => state.calendar.hasLink);
  useListener(calendarLinkListener, useUid());
  const sharing = useAction(async () => {
    const { url } = await backend.callFunction('createCalendarLink', {});
    await device.shareText(url);
  });

  if (hasLink === null) return <LoadingState rowHeight={48} />;
  return (
    <Card>
      <Row gap="sm" isWrapping>
        <Text role="heading" preset="cardTitle">
          {t('calendar.privateLink')}
        </Text>
        {hasLink && <Badge label={t('calendar.active')} colorSet={tones.success} />}
      </Row>
      <Text preset="detail" isMuted>
        {t('calendar.privacyHint')}
      </Text>
      <SubmitButton
        variant="secondary"
        isCompact
        icon="share-variant-outline"
        label={t('calendar.share')}
        action={sharing}
      />
      {hasLink && <RevokeLinkButton />}
    </Card>
  );
}
