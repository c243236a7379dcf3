import { CenterInfoForm } from '../../components/center/CenterInfoForm';
import { LoadingPage } from '../../components/center/LoadingPage';
import { useCenterInfo } from '../../hooks/center/useCenterInfo';
import { useLocalization } from '../../hooks/useLocalization';

export function CenterInfoFormScreen() {
  const { t } = useLocalization();
  const info = useCenterInfo();
  if (info === undefined) return <LoadingPage title={t('center.contacts')} />;
  return <CenterInfoForm info={info} />;
}
