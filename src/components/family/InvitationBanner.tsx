import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectOpenInvitation } from '../../store/selectors/adults';
import { tones } from '../../theme';
import { Banner, IconDisc } from '../ui';

export function InvitationBanner() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const invitation = useAppSelector(selectOpenInvitation);
  if (!invitation) return null;
  return (
    <Banner
      leading={<IconDisc name="email-heart-outline" size={34} colorSet={tones.info} />}
      title={t('adults.youAreInvited')}
      subtitle={invitation.inviterLabel}
      onPress={() => navigation.navigate('Adults')}
    />
  );
}
