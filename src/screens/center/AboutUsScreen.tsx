import { AddressCard } from '../../components/center/AddressCard';
import { ContactsCard } from '../../components/center/ContactsCard';
import { EditButton } from '../../components/center/EditButton';
import { LoadingPage } from '../../components/center/LoadingPage';
import { Button, EmptyMessage, Page } from '../../components/ui';
import { useCenterInfo } from '../../hooks/center/useCenterInfo';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectAppView } from '../../store/selectors/role';

export function AboutUsScreen({ navigation }: ScreenProps<'AboutUs'>) {
  const { t } = useLocalization();
  const info = useCenterInfo();
  const isStaff = useAppSelector(selectAppView) === 'staff';
  const title = t('more.aboutUs');
  const openForm = () => navigation.navigate('CenterInfoForm');
  if (info === undefined) return <LoadingPage title={title} />;

  return (
    <Page title={title} headerActions={<EditButton onPress={openForm} />}>
      {info ? (
        <>
          <ContactsCard info={info} />
          <AddressCard info={info} />
        </>
      ) : (
        <EmptyMessage
          icon="map-marker-outline"
          title={t('center.noInfoTitle')}
          hint={t('center.noInfoHint')}
        >
          {isStaff && <Button label={t('center.addContacts')} onPress={openForm} />}
        </EmptyMessage>
      )}
    </Page>
  );
}
