import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Program } from '../../../domain/center/content';
import { formatHost, isMediaUrl } from '../../../domain/webUrl';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { programColors } from '../../theme';
import { FailureMessage, ListGroup, ListRow, Section } from '../ui';
import { EmbeddedVideoCard } from './EmbeddedVideoCard';

export function ProgramVideos({ program }: { program: Program }) {
  const { t } = useLocalization();
  const { device } = useServices();
  const opening = useAction(device.openUrl);
  const [activeUrl, setActiveUrl] = useState<string | null>(null);
  // A covered screen stays mounted, and its video would keep playing.
  useFocusEffect(useCallback(() => () => setActiveUrl(null), []));

  if (program.videoUrls.length === 0) return null;
  return (
    <Section title={t('center.videos')}>
      {program.videoUrls.map((url, index) => {
        const title = t('center.videoTitle', { number: index + 1 });
        return isMediaUrl(url) ? (
          <EmbeddedVideoCard
            key={url}
            url={url}
            title={title}
            colorSet={programColors[program.kind]}
            isActive={url === activeUrl}
            onActivate={() => setActiveUrl(url)}
            onOpenExternally={() => opening.run(url)}
          />
        ) : (
          <ListGroup key={url}>
            <ListRow
              icon="open-in-new"
              title={title}
              subtitle={t('center.watchOn', { host: formatHost(url) })}
              onPress={() => opening.run(url)}
            />
          </ListGroup>
        );
      })}
      <FailureMessage failure={opening.failure} />
    </Section>
  );
}
