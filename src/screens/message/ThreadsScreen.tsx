import { InboxRow } from '../../components/message/InboxRow';
import { ThreadRow } from '../../components/message/ThreadRow';
import {
  EmptyMessage,
  ListGroup,
  LoadingState,
  Page,
  ShowEarlierButton,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { usePaging } from '../../hooks/usePaging';
import type { ScreenProps } from '../../navigation/routes';
import { selectInbox, selectInboxEntries, selectThreads } from '../../store/selectors/message';
import { selectAppView } from '../../store/selectors/role';
import { threadsListener } from '../../store/slices/messageSlice';
import { tones } from '../../theme';

const PAGE_SIZE = 20;

export function ThreadsScreen({ navigation }: ScreenProps<'Threads'>) {
  const { t } = useLocalization();
  const paging = usePaging(PAGE_SIZE);
  const inbox = useAppSelector(selectInbox);
  const entries = useAppSelector(selectInboxEntries);
  const loadedCount = useAppSelector(state => selectThreads(state)?.length);
  const isStaff = useAppSelector(selectAppView) === 'staff';
  const unreadAnnouncementCount = useAppSelector(state => state.message.unreadAnnouncementCount);
  const openReportCount = useAppSelector(state => state.message.openReportCount);
  useListener(threadsListener, inbox && { inbox, maxCount: paging.maxCount });

  return (
    <Page title={t('more.messages')}>
      <ListGroup>
        <InboxRow
          icon="bullhorn-outline"
          colorSet={tones.warning}
          title={t('message.announcements')}
          preview={t('message.announcementsHint')}
          unreadCount={unreadAnnouncementCount}
          onPress={() => navigation.navigate('Announcements')}
        />
        {isStaff && (
          <InboxRow
            icon="flag-outline"
            colorSet={tones.danger}
            title={t('message.reports')}
            preview={t('message.reportsHint')}
            unreadCount={openReportCount}
            onPress={() => navigation.navigate('MessageReports')}
          />
        )}
      </ListGroup>
      {!entries && <LoadingState rowHeight={68} />}
      {entries?.length === 0 && (
        <EmptyMessage
          icon="message-outline"
          title={t('message.noThreads')}
          hint={t('message.noThreadsHint')}
        />
      )}
      {inbox && entries && entries.length > 0 && (
        <ListGroup>
          {entries.map(entry => (
            <ThreadRow key={entry.id} entry={entry} side={inbox.side} />
          ))}
        </ListGroup>
      )}
      <ShowEarlierButton paging={paging} loadedCount={loadedCount} />
    </Page>
  );
}
