import type { Language } from '../../../domain/language';
import { defineSlice } from '../defineSlice';

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  scheduleLayout: 'grid' | 'list';
}

export const preferencesSlice = defineSlice<PreferencesState>({
  name: 'preferences',
  owner: 'device',
  initialState: { language: null, scheduleLayout: 'grid' },
  savedFields: ['language', 'scheduleLayout'],
});
