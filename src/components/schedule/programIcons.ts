import type { ProgramKind } from '../../../domain/schedule/session';
import type { IconName } from '../ui';

export const PROGRAM_ICONS: Record<ProgramKind, IconName> = {
  play: 'toy-brick',
  music: 'music',
  art: 'palette',
};
