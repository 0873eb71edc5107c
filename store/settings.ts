import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Settings {
  lengthUnit: 'meters' | 'feet';
  theme: 'automatic' | 'light' | 'dark';
  levelDisplay: 'decimal' | 'percent';
  /** The Art-Net Port-Address of show universe 1. */
  firstArtNetUniverse: 0 | 1;
  currentShowId: string | null;
}

const initialState: Settings = {
  lengthUnit: 'meters',
  theme: 'dark',
  levelDisplay: 'decimal',
  firstArtNetUniverse: 0,
  currentShowId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {selectSettings: state => state},
});

export const {settingsChanged} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
