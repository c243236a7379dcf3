import { StyleSheet } from 'react-native';
import { STAR_VALUES } from '../../../domain/review/review';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, sizes } from '../../theme';
import { Column, Icon, Row, Text, Touchable } from '../ui';

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? colors.star : colors.control}
    />
  );
}

interface Props {
  label: string;
  value: number;
}

export function StarLine({ label, value }: Props) {
  const { t } = useLocalization();
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`${label}: ${t('review.stars', { count: value })}`}
    >
      <Text preset="caption" isMuted>
        {label}
      </Text>
      <Row gap="none">
        {STAR_VALUES.map(stars => (
          <Star key={stars} isFilled={stars <= value} size={16} />
        ))}
      </Row>
    </Row>
  );
}

export function StarInput({
  label,
  value,
  error,
  onChange,
}: Props & { error?: string; onChange: (stars: number) => void }) {
  const { t } = useLocalization();
  return (
    <Column gap="xs">
      <Text preset="cardTitle">{label}</Text>
      <Row role="radiogroup" aria-label={label} gap="none">
        {STAR_VALUES.map(stars => (
          <Touchable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            label={`${label}: ${t('review.stars', { count: stars })}`}
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <Star isFilled={stars <= value} size={42} />
          </Touchable>
        ))}
      </Row>
      {error !== undefined && (
        <Text role="alert" preset="detail" color={colors.danger}>
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
