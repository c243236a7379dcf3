import { defineSlice } from '../defineSlice';

export const calendarSlice = defineSlice({
  name: 'calendar',
  owner: 'user',
  initialState: {},
  savedFields: [],
});
