import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { preferencesSlice } from '../../store/slices/preferencesSlice';
import { NoticeBell } from '../notice/NoticeBell';
import { IconButton } from '../ui';

export function ScheduleActions({ onToday }: { onToday?: () => void }) {
  const { t } = useLocalization();
  const dispatch = useDispatch();
  const isGrid = useAppSelector(state => state.preferences.scheduleLayout === 'grid');
  return (
    <>
      {onToday && (
        <IconButton icon="calendar-today" label={t('schedule.goToToday')} onPress={onToday} />
      )}
      <IconButton
        icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
        label={t(isGrid ? 'schedule.showList' : 'schedule.showGrid')}
        onPress={() =>
          dispatch(preferencesSlice.setFields({ scheduleLayout: isGrid ? 'list' : 'grid' }))
        }
      />
      <NoticeBell />
    </>
  );
}
