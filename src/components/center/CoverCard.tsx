import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme';
import { Card } from '../ui';

/** A card whose `cover` spans its top from edge to edge. */
export function CoverCard({ cover, children }: PropsWithChildren<{ cover: ReactNode }>) {
  return (
    <Card>
      <View style={styles.cover}>{cover}</View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    marginTop: -space.lg,
    marginHorizontal: -space.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
