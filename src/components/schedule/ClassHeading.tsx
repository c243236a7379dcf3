import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import type { ClassSummary } from '../../../domain/schedule/session';
import { getCenterDay } from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyChild } from '../../store/selectors/family';
import { selectRoomName } from '../../store/selectors/schedule';
import { ChildBadge } from '../family/ChildBadge';
import { Column, Row, Text } from '../ui';
import { ProgramDisc } from './ProgramDisc';

interface Props {
  summary: ClassSummary;
  showsDay?: boolean;
  /** Shown beside the title. */
  child?: FamilyChild;
}

export function ClassHeading({ summary, showsDay, child }: Props) {
  const { formatDay, formatTimeRange } = useLocalization();
  const roomName = useAppSelector(state => selectRoomName(state, summary.roomId));
  const day = showsDay ? formatDay(getCenterDay(summary.start)) : undefined;
  return (
    <Row>
      <ProgramDisc programId={summary.programId} />
      <Column gap="none" isFlexible>
        <Row gap="xs" isWrapping style={styles.titleRow}>
          <Text preset="cardTitle">{summary.title}</Text>
          {child && <ChildBadge child={child} />}
        </Row>
        <Text preset="detail">{compact([day, formatTimeRange(summary)]).join(', ')}</Text>
        <Text preset="caption" isMuted>
          {compact([roomName, summary.teacherName]).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ titleRow: { justifyContent: 'space-between' } });
