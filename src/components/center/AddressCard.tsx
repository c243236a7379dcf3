import {
  createMapUrl,
  formatSharedLocation,
  type CenterInfo,
} from '../../../domain/center/centerInfo';
import { pickText } from '../../../domain/center/localizedText';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Button, Fact, FailureMessage } from '../ui';
import { CoverCard } from './CoverCard';
import { DistanceRow } from './DistanceRow';
import { MapFrame } from './MapFrame';

export function AddressCard({ info }: { info: CenterInfo }) {
  const { t, language } = useLocalization();
  const { openUrl, shareText } = useServices().device;
  const opening = useAction(() => openUrl(createMapUrl(info)));
  const sharing = useAction(() => shareText(formatSharedLocation(info, language)));

  return (
    <CoverCard cover={<MapFrame position={info} />}>
      <Fact icon="map-marker-outline" text={pickText(info.addressText, language)} />
      <DistanceRow destination={info} />
      <Button icon="map-outline" label={t('center.openInMaps')} onPress={opening.run} />
      <Button
        variant="secondary"
        isCompact
        icon="share-variant-outline"
        label={t('center.shareLocation')}
        onPress={sharing.run}
      />
      <FailureMessage failure={opening.failure ?? sharing.failure} />
    </CoverCard>
  );
}
