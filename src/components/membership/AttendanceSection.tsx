import { useState } from 'react';
import { PROGRAM_KINDS } from '../../../domain/schedule/session';
import { getMonth } from '../../../domain/time';
import { useMonthVisits } from '../../hooks/membership/useMonthVisits';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyRecord } from '../../store/selectors/booking';
import { selectToday } from '../../store/selectors/device';
import { childColorSets, programColors } from '../../theme';
import { PROGRAM_ICONS } from '../schedule/programIcons';
import { Badge, Card, ListGroup, LoadingState, MonthStepper, Row, Section, Text } from '../ui';
import { VisitCalendar } from './VisitCalendar';
import { VisitRow } from './VisitRow';

export function AttendanceSection({ record }: { record: FamilyRecord }) {
  const { t } = useLocalization();
  const currentMonth = getMonth(useAppSelector(selectToday));
  const [month, setMonth] = useState(currentMonth);
  const { visits, isComplete } = useMonthVisits(record, month);
  const attended = visits.filter(visit => visit.status === 'attended');

  return (
    <Section title={t('membership.attendance')}>
      <Card gap="sm">
        <MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
        <VisitCalendar
          month={month}
          visits={visits}
          color={childColorSets[record.child.color].accent}
        />
        {isComplete && (
          <Row gap="xs" isWrapping>
            {PROGRAM_KINDS.map(kind => (
              <Badge
                key={kind}
                icon={PROGRAM_ICONS[kind]}
                colorSet={programColors[kind]}
                label={`${t(`schedule.programs.${kind}`)}: ${attended.filter(visit => visit.programId === kind).length}`}
              />
            ))}
          </Row>
        )}
      </Card>
      {visits.length > 0 && (
        <ListGroup>
          {visits.map(visit => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </ListGroup>
      )}
      {!isComplete && <LoadingState rowCount={1} rowHeight={64} />}
      {isComplete && visits.length === 0 && (
        <Text isMuted isCentered>
          {t('membership.noVisits')}
        </Text>
      )}
    </Section>
  );
}
