import { isSolvedByPurchase } from '../../../domain/booking/booking';
import type { ClassSession } from '../../../domain/schedule/session';
import type { BookingOutcome } from '../../hooks/booking/useBookingSubmission';
import { useLocalization } from '../../hooks/useLocalization';
import { AnimalAvatar } from '../family/AnimalAvatar';
import { ClassHeading } from '../schedule/ClassHeading';
import { Button, Callout, Column, FailureMessage, Row, Sheet, Text } from '../ui';
import { BuyPackageButton } from './BuyPackageButton';
import { SeriesDates } from './SeriesDates';

interface Props {
  session: ClassSession;
  outcomes: readonly BookingOutcome[];
  onClose: () => void;
  /** Called by the main button if nothing failed. */
  onDone: () => void;
}

function OutcomeDetails({ outcome, onClose }: { outcome: BookingOutcome; onClose: () => void }) {
  const { t } = useLocalization();
  if (outcome.kind === 'failed') {
    return (
      <>
        <FailureMessage failure={outcome.failure} />
        {isSolvedByPurchase(outcome.failure.reason) && (
          <BuyPackageButton child={outcome.child} onLeave={onClose} />
        )}
      </>
    );
  }

  const confirmation =
    outcome.kind === 'weekly'
      ? t('booking.classesBooked', { count: outcome.booked.length })
      : t('booking.placeIsYours');
  return (
    <>
      {outcome.isConfirmed ? (
        <Callout tone="success" text={confirmation} />
      ) : (
        <Callout tone="info" text={t('booking.confirmingHint')} />
      )}
      {outcome.kind === 'weekly' && <SeriesDates result={outcome} />}
      {outcome.kind === 'single' && outcome.needsRenewal && (
        <Callout
          tone="warning"
          text={`${t('booking.needsRenewal')}. ${t('booking.renewalRule')}`}
        />
      )}
    </>
  );
}

export function BookingResultSheet({ session, outcomes, onClose, onDone }: Props) {
  const { t } = useLocalization();
  const accepted = outcomes.filter(outcome => outcome.kind !== 'failed');
  const hasFailure = accepted.length < outcomes.length;

  function getTitle(): string {
    if (hasFailure) return t(accepted.length > 0 ? 'booking.partlyBooked' : 'booking.notBooked');
    return t(
      accepted.every(outcome => outcome.isConfirmed) ? 'booking.allBooked' : 'booking.confirming',
    );
  }

  return (
    <Sheet
      title={getTitle()}
      onClose={onClose}
      footer={
        <Button
          label={t(hasFailure ? 'common.ok' : 'common.done')}
          onPress={hasFailure ? onClose : onDone}
        />
      }
    >
      <ClassHeading summary={session} showsDay />
      {outcomes.map(outcome => (
        <Column key={outcome.child.id} gap="sm">
          <Row>
            <AnimalAvatar appearance={outcome.child} size={40} />
            <Text preset="cardTitle">{outcome.child.name}</Text>
          </Row>
          <OutcomeDetails outcome={outcome} onClose={onClose} />
        </Column>
      ))}
    </Sheet>
  );
}
