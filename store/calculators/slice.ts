import {createSlice} from '@reduxjs/toolkit';

export const calculatorsSlice = createSlice({
  name: 'calculators',
  initialState: {},
  reducers: {},
});
