import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProgramKind } from '../../../domain/schedule/session';
import { Scene } from '../../assets/scenes/Scene';
import { colors, programColors, space } from '../../theme';
import { CoverCard } from './CoverCard';

interface Props {
  /** Omit it for the scene of the whole center. */
  programId?: ProgramKind;
  sceneHeight?: number;
}

export function SceneCard({ programId, sceneHeight = 132, children }: PropsWithChildren<Props>) {
  const backgroundColor = programId ? programColors[programId].wash : colors.brandWash;
  const cover = (
    <View style={[styles.band, { backgroundColor }]}>
      <Scene name={programId ?? 'welcome'} height={sceneHeight} />
    </View>
  );
  return <CoverCard cover={cover}>{children}</CoverCard>;
}

const styles = StyleSheet.create({ band: { paddingVertical: space.xs } });
