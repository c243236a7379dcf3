import { PROGRAM_KINDS } from '../../../domain/schedule/session';
import type { ScheduleFilter } from '../../hooks/schedule/useDaySessions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { programColors } from '../../theme';
import { ChildChips } from '../family/ChildChips';
import { Chip, HorizontalScroll } from '../ui';
import { PROGRAM_ICONS } from './programIcons';

interface Props {
  filter: ScheduleFilter;
  /** Receives only the criteria that change. */
  onChange: (changes: ScheduleFilter) => void;
  /** Omit it while nothing is chosen. */
  onClear?: () => void;
}

function toggleValue<Value>(current: Value | undefined, pressed: Value): Value | undefined {
  return current === pressed ? undefined : pressed;
}

/** A child and an age level both select by age, so choosing one clears the other. */
export function ScheduleFilterBar({ filter, onChange, onClear }: Props) {
  const { t } = useLocalization();
  const ageLevels = useAppSelector(state => state.schedule.ageLevels);

  return (
    <HorizontalScroll>
      {onClear && (
        <Chip
          icon="close"
          label={t('schedule.clear')}
          spokenLabel={t('schedule.clearFilters')}
          onPress={onClear}
        />
      )}
      <ChildChips
        selectedId={filter.childId}
        onPress={childId =>
          onChange({ childId: toggleValue(filter.childId, childId), ageLevelId: undefined })
        }
      />
      {PROGRAM_KINDS.map(kind => (
        <Chip
          key={kind}
          label={t(`schedule.programs.${kind}`)}
          icon={PROGRAM_ICONS[kind]}
          iconColor={programColors[kind].ink}
          isSelected={kind === filter.programId}
          onPress={() => onChange({ programId: toggleValue(filter.programId, kind) })}
        />
      ))}
      {ageLevels?.map(({ id, label }) => (
        <Chip
          key={id}
          label={t('schedule.age', { label })}
          isSelected={id === filter.ageLevelId}
          onPress={() =>
            onChange({ ageLevelId: toggleValue(filter.ageLevelId, id), childId: undefined })
          }
        />
      ))}
    </HorizontalScroll>
  );
}
