import { defineSlice } from '../defineSlice';

export const centerSlice = defineSlice({
  name: 'center',
  owner: 'user',
  initialState: {},
  savedFields: [],
});
