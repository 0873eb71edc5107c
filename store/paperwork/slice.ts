import {createSlice} from '@reduxjs/toolkit';

export const paperworkSlice = createSlice({
  name: 'paperwork',
  initialState: {},
  reducers: {},
});
