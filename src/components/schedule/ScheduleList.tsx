import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { ClassSession } from '../../../domain/schedule/session';
import type { Action } from '../../hooks/useAction';
import { ItemList } from '../ui';
import { SessionCard } from './SessionCard';

interface Props {
  sessions: readonly ClassSession[];
  refresh: Action;
  emptyContent: ReactElement;
  onOpenSession: (sessionId: string) => void;
}

/** The day as a list, which suits large text and screen readers better than the grid. */
export function ScheduleList({ sessions, refresh, emptyContent, onOpenSession }: Props) {
  return (
    <ItemList
      data={sortBy(sessions, ['start'])}
      refresh={refresh}
      ListEmptyComponent={emptyContent}
      renderItem={({ item }) => <SessionCard session={item} onPress={onOpenSession} />}
    />
  );
}
