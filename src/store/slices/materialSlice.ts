import { defineSlice } from '../defineSlice';

export const materialSlice = defineSlice({
  name: 'material',
  owner: 'user',
  initialState: {},
  savedFields: [],
});
