import { StyleSheet } from 'react-native';
import { CHILD_AVATARS, CHILD_COLORS, type ChildAppearance } from '../../../domain/family/child';
import { useLocalization } from '../../hooks/useLocalization';
import { childColorSets, colors, radii, sizes } from '../../theme';
import { Column, Icon, Row, Text, Touchable } from '../ui';
import { AnimalAvatar } from './AnimalAvatar';

interface Props {
  value: ChildAppearance;
  onChange: (appearance: ChildAppearance) => void;
}

export function AppearanceChooser({ value, onChange }: Props) {
  const { t } = useLocalization();
  return (
    <Column gap="sm">
      <Text preset="label">{t('family.avatar')}</Text>
      <Row role="radiogroup" aria-label={t('family.avatar')} gap="none" isWrapping>
        {CHILD_AVATARS.map(avatar => (
          <Touchable
            key={avatar}
            role="radio"
            aria-checked={avatar === value.avatar}
            label={t(`family.avatars.${avatar}`)}
            onPress={() => onChange({ ...value, avatar })}
            style={styles.option}
          >
            {avatar === value.avatar ? (
              <AnimalAvatar appearance={value} size={48} />
            ) : (
              <Icon name={avatar} size={28} color={colors.control} />
            )}
          </Touchable>
        ))}
      </Row>
      <Text preset="label">{t('family.color')}</Text>
      <Row role="radiogroup" aria-label={t('family.color')} gap="none" isWrapping>
        {CHILD_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === value.color}
            label={t(`family.colors.${color}`)}
            onPress={() => onChange({ ...value, color })}
            style={styles.option}
          >
            <Column
              align="center"
              style={[styles.swatch, { backgroundColor: childColorSets[color].accent }]}
            >
              {color === value.color && <Icon name="check-bold" color={colors.text} size={18} />}
            </Column>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    width: '25%',
    height: sizes.touchTarget + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: { width: 34, height: 34, borderRadius: radii.round, justifyContent: 'center' },
});
