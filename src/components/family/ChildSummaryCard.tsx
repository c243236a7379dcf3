import { useNavigation } from '@react-navigation/native';
import { useMembershipSummary } from '../../hooks/membership/useMembershipSummary';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectUpcomingBookings, type FamilyRecord } from '../../store/selectors/booking';
import { colors } from '../../theme';
import { Card, Column, Fact, Icon, Row, Touchable } from '../ui';
import { ChildHeading } from './ChildHeading';

export function ChildSummaryCard({ record: { child, memberships } }: { record: FamilyRecord }) {
  const { t, formatDayAndTime } = useLocalization();
  const navigation = useNavigation();
  const membershipSummary = useMembershipSummary(memberships);
  const nextBooking = useAppSelector(state =>
    selectUpcomingBookings(state).find(({ childId }) => childId === child.id),
  );
  const nextClass = nextBooking
    ? `${formatDayAndTime(nextBooking.start)} · ${nextBooking.title}`
    : t('booking.noneUpcoming');

  return (
    <Touchable
      label={[child.name, membershipSummary, nextClass].join(', ')}
      onPress={() => navigation.navigate('ChildCard', { childId: child.id })}
    >
      <Card>
        <Row gap="none">
          <Column isFlexible>
            <ChildHeading child={child} />
          </Column>
          <Icon name="chevron-right" color={colors.control} />
        </Row>
        <Column gap="xs">
          <Fact icon="ticket-confirmation-outline" text={membershipSummary} />
          <Fact icon="calendar-check-outline" text={nextClass} />
        </Column>
      </Card>
    </Touchable>
  );
}
