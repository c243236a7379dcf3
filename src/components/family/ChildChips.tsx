import { useAppSelector } from '../../hooks/useAppSelector';
import { selectChildren } from '../../store/selectors/family';
import { childColorSets } from '../../theme';
import { Chip, HorizontalScroll } from '../ui';

interface Props {
  selectedId: string | undefined;
  onPress: (childId: string) => void;
}

export function ChildChips({ selectedId, onPress }: Props) {
  const children = useAppSelector(selectChildren);
  return children?.map(({ id, name, avatar, color }) => (
    <Chip
      key={id}
      label={name}
      icon={avatar}
      iconColor={childColorSets[color].ink}
      isSelected={id === selectedId}
      onPress={() => onPress(id)}
    />
  ));
}

/** A row of `ChildChips` that is absent for a family with one child. */
export function SiblingSwitcher(props: Props) {
  const hasSiblings = useAppSelector(state => (selectChildren(state)?.length ?? 0) > 1);
  if (!hasSiblings) return null;
  return (
    <HorizontalScroll>
      <ChildChips {...props} />
    </HorizontalScroll>
  );
}
