import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../../theme';
import { Fact } from './Fact';
import type { IconName } from './Icon';
import { Column } from './Layout';

const ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  tone: keyof typeof ICONS;
  text: string;
}

export function Callout({ tone, text }: Props) {
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: tones[tone].wash }]}
    >
      <Fact icon={ICONS[tone]} text={text} color={tones[tone].ink} />
    </Column>
  );
}

const styles = StyleSheet.create({ callout: { padding: space.md, borderRadius: radii.control } });
