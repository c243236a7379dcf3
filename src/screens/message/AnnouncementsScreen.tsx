import { useEffect, useState } from 'react';
import { AnnouncementCard } from '../../components/message/AnnouncementCard';
import { Button, EmptyMessage, LoadingState, Page, ShowEarlierButton } from '../../components/ui';
import { useUid } from '../../hooks/auth/useUid';
import { useCanMarkRead } from '../../hooks/message/useCanMarkRead';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { usePaging } from '../../hooks/usePaging';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { selectAnnouncements, selectAnnouncementsSeenAt } from '../../store/selectors/message';
import { selectAppView } from '../../store/selectors/role';
import { announcementsListener } from '../../store/slices/messageSlice';

const PAGE_SIZE = 10;

export function AnnouncementsScreen({ navigation }: ScreenProps<'Announcements'>) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const uid = useUid();
  const paging = usePaging(PAGE_SIZE);
  const isStaff = useAppSelector(selectAppView) === 'staff';
  const announcements = useAppSelector(selectAnnouncements);
  const seenAt = useAppSelector(selectAnnouncementsSeenAt);
  const [seenAtOpening] = useState(seenAt);
  const newestAt = announcements?.[0]?.createdAt ?? 0;
  const shouldMarkSeen = useCanMarkRead() && newestAt > seenAt;
  useListener(announcementsListener, paging.maxCount);

  useEffect(() => {
    if (shouldMarkSeen) {
      backend.saveProfile(uid, { announcementsSeenAt: newestAt }).catch(console.warn);
    }
  }, [backend, uid, shouldMarkSeen, newestAt]);

  return (
    <Page
      title={t('message.announcements')}
      footer={
        isStaff && (
          <Button
            icon="bullhorn-outline"
            label={t('message.announceToEveryone')}
            onPress={() => navigation.navigate('AnnouncementForm', {})}
          />
        )
      }
    >
      {!announcements && <LoadingState />}
      {announcements?.length === 0 && (
        <EmptyMessage
          icon="bullhorn-outline"
          title={t('message.noAnnouncements')}
          hint={t('message.noAnnouncementsHint')}
        />
      )}
      {announcements?.map(announcement => (
        <AnnouncementCard
          key={announcement.id}
          announcement={announcement}
          isNew={announcement.createdAt > seenAtOpening}
        />
      ))}
      <ShowEarlierButton paging={paging} loadedCount={announcements?.length} />
    </Page>
  );
}
