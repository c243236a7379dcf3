import { version } from '../../../app.json';
import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { AccountMenu } from '../../components/more/AccountMenu';
import { FamilyMenu } from '../../components/more/FamilyMenu';
import { Column, ListGroup, ListRow, Page, Text } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectAppView } from '../../store/selectors/role';
import { colors } from '../../theme';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useLocalization();
  const view = useAppSelector(selectAppView);

  return (
    <Page title={t('more.title')}>
      <AccountMenu />
      {view === 'parent' && <FamilyMenu />}
      <ListGroup title={t('more.center')}>
        <ListRow
          icon="sprout-outline"
          title={t('more.development')}
          onPress={() => navigation.navigate('Development')}
        />
        <ListRow
          icon="map-marker-outline"
          title={t('more.aboutUs')}
          onPress={() => navigation.navigate('AboutUs')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy.menuTitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <Column gap="sm">
        <Text role="heading" preset="overline" color={colors.brand}>
          {t('more.language')}
        </Text>
        <LanguageSwitch />
      </Column>
      <SignOutButton />
      <Text preset="caption" isMuted isCentered>
        {t('more.version', { version })}
      </Text>
    </Page>
  );
}
