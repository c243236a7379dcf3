import type { Coordinates } from '../../../domain/center/centerInfo';
import { useDistance } from '../../hooks/center/useDistance';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { Button, Callout, Fact } from '../ui';

/** Reads the phone's position only after a tap. */
export function DistanceRow({ destination }: { destination: Coordinates }) {
  const { t } = useLocalization();
  const { distanceKm, isUnavailable, measurement } = useDistance(destination);
  const distanceKey = distanceKm === 0 ? 'center.nearby' : 'center.distance';
  const distanceText = distanceKm === null ? undefined : t(distanceKey, { distance: distanceKm });
  const unavailableText = isUnavailable ? t('center.noPosition') : undefined;
  useAnnouncement(distanceText ?? unavailableText);

  if (distanceText) return <Fact icon="near-me" text={distanceText} />;
  return (
    <>
      {unavailableText !== undefined && <Callout tone="info" text={unavailableText} />}
      <Button
        variant="plain"
        isCompact
        icon="crosshairs-gps"
        label={t('center.showDistance')}
        isBusy={measurement.isRunning}
        onPress={measurement.run}
      />
    </>
  );
}
