import { defineSlice } from '../defineSlice';

export const paymentSlice = defineSlice({
  name: 'payment',
  owner: 'user',
  initialState: {},
  savedFields: [],
});
