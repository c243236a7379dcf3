import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Material } from '../../../domain/material/material';
import { useUid } from '../../hooks/auth/useUid';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { selectIsOffline } from '../../store/selectors/device';
import { selectAppView } from '../../store/selectors/role';
import { colors, sizes, space } from '../../theme';
import { Column, FailureMessage, Icon, IconButton, IconDisc, Row, Text, Touchable } from '../ui';
import { describeMaterial } from './describeMaterial';

const DISC_SIZE = 36;

interface Props {
  material: Material;
  onDelete: () => void;
}

export function MaterialRow({ material, onDelete }: Props) {
  const localization = useLocalization();
  const { t } = localization;
  const { backend, device } = useServices();
  const uid = useUid();
  const view = useAppSelector(selectAppView);
  const isOffline = useAppSelector(selectIsOffline);
  const opening = useAction(async () => {
    const { url } = material.file
      ? await backend.callFunction('getMaterialLink', { materialId: material.id })
      : material;
    await device.openUrl(url);
  });
  const description = describeMaterial(material, localization);
  const canDelete = view === 'staff' || (view === 'teacher' && material.authorId === uid);

  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="xs">
        <Touchable
          label={`${material.title}, ${description}`}
          onPress={opening.run}
          disabled={isOffline}
          aria-busy={opening.isRunning}
          style={styles.openButton}
        >
          {opening.isRunning ? (
            <ActivityIndicator color={colors.brand} aria-hidden style={styles.spinner} />
          ) : (
            <IconDisc
              name={material.file ? 'file-document-outline' : 'link-variant'}
              size={DISC_SIZE}
            />
          )}
          <Column gap="none" isFlexible>
            <Text>{material.title}</Text>
            <Text preset="detail" isMuted>
              {description}
            </Text>
          </Column>
          {!canDelete && <Icon name={material.file ? 'tray-arrow-down' : 'open-in-new'} />}
        </Touchable>
        {canDelete && (
          <IconButton
            icon="trash-can-outline"
            label={t('material.deleteLabel', { title: material.title })}
            onPress={onDelete}
          />
        )}
      </Row>
      <FailureMessage failure={opening.failure} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  openButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  spinner: { width: DISC_SIZE },
});
