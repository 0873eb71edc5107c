import {createSlice} from '@reduxjs/toolkit';

export const fixtureLibrarySlice = createSlice({
  name: 'fixtureLibrary',
  initialState: {},
  reducers: {},
});
