import { useState } from 'react';
import type { PassCheck, TodayVisit } from '../../../domain/pass/passCheck';
import { useMembershipSummary } from '../../hooks/membership/useMembershipSummary';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { AnimalAvatar } from '../family/AnimalAvatar';
import { ClassHeading } from '../schedule/ClassHeading';
import { Callout, Card, Column, EmptyMessage, Row, SubmitButton, Text } from '../ui';

type ValidPassCheck = Extract<PassCheck, { child: unknown }>;

function VisitCheckIn({ visit, onCheckedIn }: { visit: TodayVisit; onCheckedIn: () => void }) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const [result, setResult] = useState<{ isConfirmed: boolean } | null>(null);
  const checkIn = useAction(async () => {
    setResult(await backend.callFunction('checkIn', { bookingId: visit.bookingId }));
    onCheckedIn();
  });

  return (
    <Column gap="sm">
      <ClassHeading summary={visit} />
      {result && (
        <Callout
          tone="success"
          text={t(result.isConfirmed ? 'staff.checkedIn' : 'staff.checkInPending')}
        />
      )}
      {!result && visit.isCheckedIn && <Callout tone="info" text={t('staff.alreadyCheckedIn')} />}
      {!result && !visit.isCheckedIn && (
        <>
          {!visit.isCovered && <Callout tone="warning" text={t('staff.notCovered')} />}
          <SubmitButton
            icon="check-bold"
            label={t('staff.markVisit')}
            spokenLabel={`${t('staff.markVisit')}, ${visit.title}`}
            action={checkIn}
          />
        </>
      )}
    </Column>
  );
}

function ValidPassDetails({
  check,
  onCheckedIn,
}: {
  check: ValidPassCheck;
  onCheckedIn: () => void;
}) {
  const { t } = useLocalization();
  const membershipSummary = useMembershipSummary(check.memberships);
  return (
    <>
      <Row>
        <AnimalAvatar appearance={check.child} size={56} />
        <Column gap="none" isFlexible>
          <Text preset="section">{check.child.name}</Text>
          <Text preset="detail">{membershipSummary}</Text>
        </Column>
      </Row>
      {check.verdict === 'nothing_booked' && (
        <Callout tone="warning" text={t('staff.nothingBooked')} />
      )}
      {check.visits.map(visit => (
        <VisitCheckIn key={visit.bookingId} visit={visit} onCheckedIn={onCheckedIn} />
      ))}
    </>
  );
}

export function PassCheckCard({
  check,
  onCheckedIn,
}: {
  check: PassCheck;
  onCheckedIn: () => void;
}) {
  const { t } = useLocalization();
  return (
    <Card gap="lg">
      {'child' in check ? (
        <ValidPassDetails check={check} onCheckedIn={onCheckedIn} />
      ) : (
        <EmptyMessage
          icon={check.verdict === 'expired' ? 'timer-off-outline' : 'shield-alert-outline'}
          title={t(`staff.${check.verdict}`)}
          hint={t(`staff.${check.verdict}Hint`)}
        />
      )}
    </Card>
  );
}
