import { getBookingId } from '../../../domain/booking/booking';
import { getWaitlistPosition } from '../../../domain/booking/waitlist';
import type { ClassSession } from '../../../domain/schedule/session';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { FamilyChild } from '../../store/selectors/family';
import { tones } from '../../theme';
import { Badge, Column, Row, SubmitButton, Text } from '../ui';

interface Props {
  session: ClassSession;
  child: FamilyChild;
  canJoin: boolean;
}

/** Joins the waitlist or, for a child who is on it, shows the position and leaves it. */
export function WaitlistControl({ session, child, canJoin }: Props) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const entry = useAppSelector(state =>
    state.booking.waitlistEntries?.find(({ id }) => id === getBookingId(child.id, session.id)),
  );
  const change = useAction(() =>
    backend.callFunction(entry ? 'leaveWaitlist' : 'joinWaitlist', {
      childId: child.id,
      sessionId: session.id,
    }),
  );
  if (!entry && !canJoin) return null;

  const label = t(entry ? 'booking.leaveWaitlist' : 'booking.joinWaitlist');
  return (
    <Column gap="sm">
      {entry && (
        <Row>
          <Badge
            icon="timer-sand"
            label={t('booking.waitlistPosition', { position: getWaitlistPosition(session, entry) })}
            colorSet={tones.info}
          />
        </Row>
      )}
      <Text preset="caption" isMuted>
        {t('booking.waitlistRule')}
      </Text>
      <SubmitButton
        variant={entry ? 'secondary' : 'primary'}
        isCompact
        label={label}
        spokenLabel={`${label}, ${child.name}`}
        action={change}
      />
    </Column>
  );
}
