import {createSlice} from '@reduxjs/toolkit';

export const consoleSlice = createSlice({
  name: 'console',
  initialState: {},
  reducers: {},
});
