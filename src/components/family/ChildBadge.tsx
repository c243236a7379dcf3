import type { FamilyChild } from '../../store/selectors/family';
import { childColorSets } from '../../theme';
import { Badge } from '../ui';

export function ChildBadge({ child }: { child: FamilyChild }) {
  return <Badge label={child.name} icon={child.avatar} colorSet={childColorSets[child.color]} />;
}
