import { useController, type Control } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { MaterialFormValues } from '../../hooks/material/useMaterialForm';
import type { Action } from '../../hooks/useAction';
import { useFailureText } from '../../hooks/useFailureText';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, sizes, space } from '../../theme';
import { Column, FieldFrame, Text, Touchable } from '../ui';
import { formatFileSize } from './describeMaterial';

interface Props {
  control: Control<MaterialFormValues>;
  selection: Action;
  isDisabled: boolean;
}

export function FileField({ control, selection, isDisabled }: Props) {
  const localization = useLocalization();
  const { t } = localization;
  const { field, fieldState } = useController({
    control,
    name: 'file',
    rules: { required: t('material.fileRequired') },
  });
  const failureText = useFailureText(selection.failure);
  const file = field.value;
  const text = file?.name ?? t('material.chooseFile');

  return (
    <FieldFrame
      label={t('material.file')}
      icon="paperclip"
      hint={t('material.fileHint')}
      error={failureText ?? fieldState.error?.message}
      isFocused={false}
    >
      <Touchable
        label={`${t('material.file')}: ${text}`}
        onPress={selection.run}
        disabled={isDisabled}
        style={styles.value}
      >
        <Column gap="none" isFlexible>
          <Text color={file ? colors.text : colors.brand}>{text}</Text>
          {file?.size ? (
            <Text preset="detail" isMuted>
              {formatFileSize(file.size, localization)}
            </Text>
          ) : null}
        </Column>
        {selection.isRunning && <ActivityIndicator color={colors.brand} aria-hidden />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
  },
});
