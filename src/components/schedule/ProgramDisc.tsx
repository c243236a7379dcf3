import type { ProgramKind } from '../../../domain/schedule/session';
import { programColors } from '../../theme';
import { IconDisc } from '../ui';
import { PROGRAM_ICONS } from './programIcons';

export function ProgramDisc({ programId }: { programId: ProgramKind }) {
  return <IconDisc name={PROGRAM_ICONS[programId]} colorSet={programColors[programId]} />;
}
