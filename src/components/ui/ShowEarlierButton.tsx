import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { Paging } from '../../hooks/usePaging';
import { selectIsOffline } from '../../store/selectors/device';
import { Button } from './Button';

interface Props {
  paging: Paging;
  loadedCount: number | undefined;
}

export function ShowEarlierButton({ paging, loadedCount = 0 }: Props) {
  const { t } = useLocalization();
  const isOffline = useAppSelector(selectIsOffline);
  if (isOffline || loadedCount < paging.maxCount) return null;
  return (
    <Button variant="plain" isCompact label={t('common.showEarlier')} onPress={paging.loadMore} />
  );
}
