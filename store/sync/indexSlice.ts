import {createSlice} from '@reduxjs/toolkit';

export const syncIndexSlice = createSlice({
  name: 'syncIndex',
  initialState: {},
  reducers: {},
});
