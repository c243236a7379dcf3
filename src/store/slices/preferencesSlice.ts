import type { Language } from '../../../domain/language';
import { defineSlice } from '../defineSlice';

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  scheduleLayout: 'grid' | 'list';
  passReader: 'camera' | 'scanner';
}

export const preferencesSlice = defineSlice<PreferencesState>({
  name: 'preferences',
  owner: 'device',
  initialState: { language: null, scheduleLayout: 'grid', passReader: 'camera' },
  savedFields: ['language', 'scheduleLayout', 'passReader'],
});
