import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, space } from '../../theme';
import { Column } from './Layout';

export function Card({ style, ...props }: ComponentProps<typeof Column>) {
  return <Column style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
