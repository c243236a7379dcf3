import type { ProgramKind } from '../schedule/session';
import { EMPTY_TEXT, type LocalizedText } from './localizedText';

export const MAX_HEADLINE_LENGTH = 80;
export const MAX_BODY_LENGTH = 4000;
export const MAX_VIDEO_COUNT = 10;
export const MAX_AGE_LEVEL_COUNT = 50;

export interface Program {
  id: string;
  kind: ProgramKind;
  /** A headline. The program's name comes from `kind`. */
  title: LocalizedText;
  body: LocalizedText;
  videoUrls: string[];
  /** Age level ids. */
  ageLevels: string[];
}

/** The center's philosophy, or the description of one age level. */
export interface Content {
  id: string;
  body: LocalizedText;
}

export type CenterRefusalReason = 'age_level_not_found';

/** Without `ageLevelId`, returns the id of the philosophy. */
export function getContentId(ageLevelId?: string | null): string {
  return ageLevelId ? `ageLevel-${ageLevelId}` : 'philosophy';
}

/** Without `ageLevelId`, returns the philosophy. The text is empty until staff write it. */
export function getContentBody(contents: readonly Content[], ageLevelId?: string): LocalizedText {
  const contentId = getContentId(ageLevelId);
  return contents.find(({ id }) => id === contentId)?.body ?? EMPTY_TEXT;
}

/** The program is empty until staff write it. */
export function getProgram(programs: readonly Program[], kind: ProgramKind): Program {
  return (
    programs.find(program => program.kind === kind) ?? {
      id: kind,
      kind,
      title: EMPTY_TEXT,
      body: EMPTY_TEXT,
      videoUrls: [],
      ageLevels: [],
    }
  );
}
