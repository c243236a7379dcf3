import { useNavigation } from '@react-navigation/native';
import { useLocalization } from '../../hooks/useLocalization';
import { Button, Sheet, Text } from '../ui';

interface Props {
  onAgree: () => void;
  onClose: () => void;
}

export function ConsentSheet({ onAgree, onClose }: Props) {
  const { t } = useLocalization();
  const navigation = useNavigation();

  function openPrivacyPage() {
    onClose();
    navigation.navigate('Privacy');
  }

  const footer = (
    <>
      <Button label={t('privacy.agree')} onPress={onAgree} />
      <Button variant="plain" isCompact label={t('privacy.read')} onPress={openPrivacyPage} />
    </>
  );
  return (
    <Sheet title={t('privacy.consentTitle')} onClose={onClose} footer={footer}>
      <Text>{t('privacy.consent')}</Text>
    </Sheet>
  );
}
