import type { CenterInfo } from '../../../domain/center/centerInfo';
import type { Content, Program } from '../../../domain/center/content';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';

interface CenterState {
  programs: Program[] | null;
  contents: Content[] | null;
  /** Stays null after loading if staff have not entered it. */
  info: CenterInfo | null;
  isInfoLoaded: boolean;
}

export const centerSlice = defineSlice<CenterState>({
  name: 'center',
  owner: 'user',
  initialState: { programs: null, contents: null, info: null, isInfoLoaded: false },
  savedFields: ['programs', 'contents', 'info', 'isInfoLoaded'],
});

export const programsListener = defineListener(
  backend => backend.watchPrograms(),
  programs => centerSlice.setFields({ programs }),
);

export const contentsListener = defineListener(
  backend => backend.watchContents(),
  contents => centerSlice.setFields({ contents }),
);

export const centerInfoListener = defineListener(
  backend => backend.watchCenterInfo(),
  info => centerSlice.setFields({ info, isInfoLoaded: true }),
);
