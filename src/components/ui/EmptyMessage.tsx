import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space, tones } from '../../theme';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const DISC_COLORS = { ...tones.brand, ink: colors.accent, wash: `${colors.accent}24` };

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
}

/** `children` is the one action that leads out of the empty state. */
export function EmptyMessage({ icon, title, hint, children }: PropsWithChildren<Props>) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconDisc name={icon} size={72} colorSet={DISC_COLORS} />
      <Column gap="xs">
        <Text role="heading" preset="section" isCentered>
          {title}
        </Text>
        {hint !== undefined && (
          <Text isMuted isCentered>
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
