import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectUpcomingBookings } from '../../store/selectors/booking';
import { colors } from '../../theme';
import { ClassHeading } from '../schedule/ClassHeading';
import { Card, Column, Text } from '../ui';

/** Tells the adult at the desk which room the child goes to. */
export function NextClassCard({ childId }: { childId: string }) {
  const { t } = useLocalization();
  const booking = useAppSelector(state =>
    selectUpcomingBookings(state).find(candidate => candidate.childId === childId),
  );
  if (!booking) return null;
  return (
    <Column gap="sm">
      <Text role="heading" preset="overline" color={colors.brand}>
        {t('pass.nextClass')}
      </Text>
      <Card>
        <ClassHeading summary={booking} showsDay />
      </Card>
    </Column>
  );
}
