import { StyleSheet } from 'react-native';
import { Scene } from '../../assets/scenes/Scene';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Button, Column, LoadingState, Page } from '../ui';

/** Shown after a first sign-in, until the profile tells which tabs the user has. */
export function ProfileLoading() {
  const { t } = useLocalization();
  const { backend } = useServices();
  return (
    <Page>
      <Column gap="xl" isFlexible style={styles.content}>
        <Scene name="welcome" height={150} />
        <LoadingState rowCount={2} rowHeight={56} />
        <Button
          variant="plain"
          isCompact
          label={t('more.signOut')}
          onPress={() => void backend.signOut()}
        />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
