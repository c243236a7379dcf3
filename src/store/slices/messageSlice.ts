import { defineSlice } from '../defineSlice';

export const messageSlice = defineSlice({
  name: 'message',
  owner: 'user',
  initialState: {},
  savedFields: [],
});
