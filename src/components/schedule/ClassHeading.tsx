import { compact } from 'es-toolkit';
import type { ClassSummary } from '../../../domain/schedule/session';
import { getCenterDay } from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectRoomName } from '../../store/selectors/schedule';
import { Column, Row, Text } from '../ui';
import { ProgramDisc } from './ProgramDisc';

interface Props {
  summary: ClassSummary;
  showsDay?: boolean;
}

export function ClassHeading({ summary, showsDay }: Props) {
  const { formatDay, formatTimeRange } = useLocalization();
  const roomName = useAppSelector(state =>
    selectRoomName(state, summary.roomId),
  );
  const day = showsDay ? formatDay(getCenterDay(summary.start)) : undefined;
  return (
    <Row>
      <ProgramDisc programId={summary.programId} />
      <Column gap="none" isFlexible>
        <Text preset="cardTitle">{summary.title}</Text>
        <Text preset="detail">
          {compact([day, formatTimeRange(summary)]).join(', ')}
        </Text>
        <Text preset="caption" isMuted>
          {compact([roomName, summary.teacherName]).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}
