import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { colors, type ColorSet } from '../../theme';
import { Button, Callout, Text } from '../ui';
import { CoverCard } from './CoverCard';
import { VideoPoster } from './VideoPoster';

interface Props {
  url: string;
  title: string;
  colorSet: ColorSet;
  isActive: boolean;
  onActivate: () => void;
  onOpenExternally: () => void;
}

export function EmbeddedVideoCard({
  url,
  title,
  colorSet,
  isActive,
  onActivate,
  onOpenExternally,
}: Props) {
  const { t } = useLocalization();
  const { VideoPlayer } = useServices().device;
  const [hasFailed, setHasFailed] = useState(false);

  function startPlayback() {
    setHasFailed(false);
    onActivate();
  }

  const cover = (
    <View style={styles.frame}>
      {isActive && !hasFailed ? (
        <View style={styles.player}>
          <VideoPlayer url={url} onError={() => setHasFailed(true)} />
        </View>
      ) : (
        <VideoPoster
          label={t('center.playVideo', { title })}
          colorSet={colorSet}
          onPress={startPlayback}
        />
      )}
    </View>
  );
  return (
    <CoverCard cover={cover}>
      <Text preset="cardTitle">{title}</Text>
      {hasFailed && (
        <>
          <Callout tone="danger" text={t('center.videoFailed')} />
          <Button
            variant="secondary"
            isCompact
            icon="open-in-new"
            label={t('center.openInBrowser')}
            onPress={onOpenExternally}
          />
        </>
      )}
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9 },
  player: { flex: 1, backgroundColor: colors.text },
});
