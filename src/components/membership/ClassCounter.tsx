import { range } from 'es-toolkit';
import type { ColorSet } from '../../theme';
import { Icon, Row } from '../ui';

const MAX_STAR_COUNT = 48;

interface Props {
  total: number;
  remaining: number;
  colorSet: ColorSet;
}

/** One star per class, filled while it is unused, so that a child can count them. */
export function ClassCounter({ total, remaining, colorSet }: Props) {
  if (total > MAX_STAR_COUNT) return null;
  return (
    <Row gap="xxs" isWrapping>
      {range(total).map(index => (
        <Icon
          key={index}
          name={index < remaining ? 'star' : 'star-outline'}
          size={total > 12 ? 19 : 28}
          color={colorSet.accent}
        />
      ))}
    </Row>
  );
}
