import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectIsOffline } from '../../store/selectors/device';
import { EmptyMessage } from './EmptyMessage';
import { Skeleton, type SkeletonProps } from './Skeleton';

/** Stands in for data that the store lacks: a skeleton, or the reason why it is not arriving. */
export function LoadingState(props: SkeletonProps) {
  const { t } = useLocalization();
  const isOffline = useAppSelector(selectIsOffline);
  const hasListenerFailed = useAppSelector(state => state.connection.hasListenerFailed);

  if (isOffline) {
    return (
      <EmptyMessage
        icon="wifi-off"
        title={t('common.notSavedTitle')}
        hint={t('common.notSavedHint')}
      />
    );
  }
  if (hasListenerFailed) {
    return (
      <EmptyMessage
        icon="cloud-alert-outline"
        title={t('common.loadFailedTitle')}
        hint={t('common.loadFailedHint')}
      />
    );
  }
  return <Skeleton {...props} />;
}
