import { StyleSheet } from 'react-native';
import { findBooking } from '../../../domain/booking/eligibility';
import type { ClassSession } from '../../../domain/schedule/session';
import type { BookingCandidate } from '../../hooks/booking/useBookingForm';
import { useMembershipSummary } from '../../hooks/membership/useMembershipSummary';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, space } from '../../theme';
import { AnimalAvatar } from '../family/AnimalAvatar';
import { ChoiceRow, Column, Row, Text } from '../ui';
import { BookingActions } from './BookingActions';
import { BuyPackageButton } from './BuyPackageButton';
import { CancellationTerms } from './CancellationTerms';
import { WaitlistControl } from './WaitlistControl';

interface Props {
  candidate: BookingCandidate;
  session: ClassSession;
  isSelected: boolean;
  /** False if the screen's main button already offers the purchase for this child. */
  offersPurchase: boolean;
  onToggle: () => void;
}

export function isWrongAge({ eligibility }: BookingCandidate): boolean {
  return eligibility.outcome === 'refused' && eligibility.reason === 'wrong_age';
}

/** One child on the class screen: a check box, the reason why the child cannot be booked, or the booking. */
export function CandidateRow({ candidate, session, isSelected, offersPurchase, onToggle }: Props) {
  const { t } = useLocalization();
  const { record, eligibility, plan, isBookable } = candidate;
  const { child } = record;
  const membershipSummary = useMembershipSummary(record.memberships);
  const booking = findBooking(record, session.id);

  function getStatus(): { text: string; color: string } {
    if (booking?.pendingAction) return { text: t('booking.confirming'), color: colors.warning };
    if (isBookable && plan) return { text: membershipSummary, color: colors.textMuted };
    if (eligibility.outcome === 'refused') {
      return {
        text: t(`booking.ineligibility.${eligibility.reason}`),
        color: isWrongAge(candidate) ? colors.textMuted : colors.warning,
      };
    }
    const isBooked = eligibility.outcome === 'already_booked';
    const text = isBooked ? t('booking.booked') : membershipSummary;
    if (eligibility.needsRenewal) {
      return { text: `${text} · ${t('booking.needsRenewal')}`, color: colors.warning };
    }
    return { text, color: isBooked ? colors.success : colors.textMuted };
  }

  const status = getStatus();
  const content = (
    <>
      <AnimalAvatar appearance={child} />
      <Column gap="none" isFlexible>
        <Text preset="cardTitle">{child.name}</Text>
        <Text preset="detail" color={status.color}>
          {status.text}
        </Text>
      </Column>
    </>
  );

  if (isBookable) {
    return (
      <ChoiceRow
        role="checkbox"
        label={`${child.name}, ${status.text}`}
        isSelected={isSelected}
        onPress={onToggle}
      >
        {content}
      </ChoiceRow>
    );
  }
  return (
    <Column gap="sm" style={styles.row}>
      <Row>{content}</Row>
      {offersPurchase && candidate.needsPackage && <BuyPackageButton child={child} />}
      <WaitlistControl session={session} child={child} canJoin={candidate.canJoinWaitlist} />
      {eligibility.outcome === 'already_booked' && booking && (
        <>
          <CancellationTerms start={booking.start} />
          <BookingActions booking={{ ...booking, child, needsRenewal: eligibility.needsRenewal }} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
