import { useState } from 'react';
import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import { ProfileRow } from '../../components/family/ProfileRow';
import { SmsReminderRow } from '../../components/notice/SmsReminderRow';
import {
  Button,
  Column,
  ConfirmDialog,
  ListGroup,
  ListRow,
  Page,
  Text,
} from '../../components/ui';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { colors } from '../../theme';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Page title={t('more.title')}>
      <ListGroup>
        <ProfileRow />
      </ListGroup>
      <ListGroup title={t('more.classes')}>
        <ListRow
          icon="calendar-check-outline"
          title={t('booking.myBookings')}
          onPress={() => navigation.navigate('Bookings')}
        />
        <ListRow
          icon="bell-outline"
          title={t('notice.title')}
          onPress={() => navigation.navigate('Notices')}
        />
        <SmsReminderRow />
      </ListGroup>
      <Column gap="sm">
        <Text role="heading" preset="overline" color={colors.brand}>
          {t('more.language')}
        </Text>
        <LanguageSwitch />
      </Column>
      <Button
        variant="danger"
        icon="logout"
        label={t('more.signOut')}
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut && (
        <ConfirmDialog
          title={t('more.signOutTitle')}
          message={t('more.signOutMessage')}
          confirmLabel={t('more.signOut')}
          onConfirm={() => void backend.signOut()}
          onDismiss={() => setIsSigningOut(false)}
        />
      )}
    </Page>
  );
}
