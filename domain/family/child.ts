import type { Day } from '../time';

export const CHILD_AVATARS = [
  'rabbit',
  'cat',
  'panda',
  'owl',
  'elephant',
  'penguin',
  'turtle',
  'dog',
] as const;
export const CHILD_COLORS = [
  'coral',
  'sky',
  'gold',
  'violet',
  'mint',
  'rose',
  'peach',
  'teal',
] as const;

export type AvatarName = (typeof CHILD_AVATARS)[number];
export type ChildColorName = (typeof CHILD_COLORS)[number];

export interface ChildAppearance {
  avatar: AvatarName;
  color: ChildColorName;
}

/** What a pass, and the desk that scans it, shows of a child. */
export interface ChildIdentity extends ChildAppearance {
  name: string;
}

export interface Child extends Partial<ChildAppearance> {
  id: string;
  parentId: string;
  name: string;
  birthDate: Day;
  notes?: string;
  /** Whether teachers see `notes` on their rosters. */
  areNotesShared?: boolean;
  crmId?: string;
  isArchived?: boolean;
}

/** The fields that the owner can write. */
export type ChildDraft = Required<Omit<Child, 'id' | 'parentId' | 'crmId' | 'isArchived'>>;

export type FamilyRefusalReason =
  | 'child_not_found'
  | 'child_has_bookings'
  | 'already_in_family'
  | 'too_many_adults'
  | 'invitation_not_found'
  | 'invitation_expired'
  | 'has_own_family';

function pickLeastUsed<Option>(
  options: readonly [Option, ...Option[]],
  used: readonly (Option | undefined)[],
): Option {
  const countUses = (option: Option) => used.filter(value => value === option).length;
  return options.reduce((best, option) => (countUses(option) < countUses(best) ? option : best));
}

/** Returns an avatar and a colour that tell a child from its `siblings`. */
export function pickAppearance(siblings: readonly Partial<ChildAppearance>[]): ChildAppearance {
  return {
    avatar: pickLeastUsed(
      CHILD_AVATARS,
      siblings.map(sibling => sibling.avatar),
    ),
    color: pickLeastUsed(
      CHILD_COLORS,
      siblings.map(sibling => sibling.color),
    ),
  };
}
