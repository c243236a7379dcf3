import { useNavigation } from '@react-navigation/native';
import type { ClassSession } from '../../../domain/schedule/session';
import { isRegisterOpen, listRosterEntries } from '../../../domain/teacher/roster';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { readCache } from '../../store/defineSlice';
import { selectIsOffline, selectNow, selectToday } from '../../store/selectors/device';
import { rosterListener } from '../../store/slices/teacherSlice';
import { Button, Callout, Card, ListGroup, LoadingState, Text } from '../ui';
import { AttendeeRow } from './AttendeeRow';

export function AttendeeList({ session }: { session: ClassSession }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const roster = useAppSelector(state => readCache(state.teacher.rosters, session.id));
  const isOffline = useAppSelector(selectIsOffline);
  const isOpen = useAppSelector(state => isRegisterOpen(session.start, selectNow(state)));
  const isFutureDay = useAppSelector(state => session.day > selectToday(state));
  useListener(rosterListener, session.id);

  if (roster === undefined) return <LoadingState rowHeight={64} />;
  const entries = roster ? listRosterEntries(roster) : [];
  if (entries.length === 0) {
    return (
      <Card>
        <Text isMuted>{t('teacher.nobodyBooked')}</Text>
      </Card>
    );
  }

  const availability = isOpen && !isOffline ? 'open' : 'disabled';
  return (
    <>
      <ListGroup title={`${t('teacher.attendees')}: ${entries.length}`}>
        {entries.map(entry => (
          <AttendeeRow
            key={entry.id}
            sessionId={session.id}
            entry={entry}
            register={isFutureDay ? 'hidden' : availability}
          />
        ))}
      </ListGroup>
      {availability === 'disabled' && (
        <Callout
          tone="info"
          text={t(isOpen ? 'common.needsConnection' : 'refusal.register_closed')}
        />
      )}
      <Button
        variant="secondary"
        isCompact
        icon="bullhorn-outline"
        label={t('teacher.announce')}
        onPress={() => navigation.navigate('AnnouncementForm', { sessionId: session.id })}
      />
    </>
  );
}
