import { StyleSheet } from 'react-native';
import { radii, space, type ColorSet } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  colorSet: ColorSet;
  icon?: IconName;
}

export function Badge({ label, colorSet, icon }: Props) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colorSet.wash }]}>
      {icon && <Icon name={icon} size={14} color={colorSet.ink} />}
      <Text preset="captionStrong" color={colorSet.ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
});
