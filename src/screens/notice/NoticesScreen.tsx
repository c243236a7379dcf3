import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { NoticeCard } from '../../components/notice/NoticeCard';
import { EmptyMessage, LoadingState, Page, ShowEarlierButton } from '../../components/ui';
import { useUid } from '../../hooks/auth/useUid';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { selectIsOffline } from '../../store/selectors/device';
import { selectNotices, selectNoticesSeenAt } from '../../store/selectors/notice';
import { NOTICE_PAGE_SIZE, noticeSlice } from '../../store/slices/noticeSlice';

export function NoticesScreen() {
  const { t } = useLocalization();
  const { backend } = useServices();
  const dispatch = useDispatch();
  const uid = useUid();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const notices = useAppSelector(selectNotices);
  const seenAt = useAppSelector(selectNoticesSeenAt);
  const maxCount = useAppSelector(state => state.notice.maxCount);
  const loadedCount = useAppSelector(state => state.notice.notices?.length);
  const loadMore = () =>
    void dispatch(noticeSlice.setFields({ maxCount: maxCount + NOTICE_PAGE_SIZE }));
  // Notices keep their "New" badge for as long as the screen stays open.
  const [seenAtOpening] = useState(seenAt);
  const newestAt = notices?.[0]?.createdAt ?? 0;

  useEffect(() => {
    if (isFocused && !isOffline && newestAt > seenAt) {
      backend.saveProfile(uid, { noticesSeenAt: newestAt }).catch(console.warn);
    }
  }, [backend, uid, isFocused, isOffline, newestAt, seenAt]);

  return (
    <Page title={t('notice.title')}>
      {!notices && <LoadingState rowHeight={110} />}
      {notices?.length === 0 && (
        <EmptyMessage
          icon="bell-outline"
          title={t('notice.emptyTitle')}
          hint={t('notice.emptyHint')}
        />
      )}
      {notices?.map(notice => (
        <NoticeCard key={notice.id} notice={notice} isNew={notice.createdAt > seenAtOpening} />
      ))}
      <ShowEarlierButton paging={{ maxCount, loadMore }} loadedCount={loadedCount} />
    </Page>
  );
}
