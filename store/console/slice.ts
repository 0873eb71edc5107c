import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LevelUnit} from '../../domain/console/keypad';
import type {OutputSettings} from '../../domain/console/output/OutputSettings';

/** Whether output is on, and every level, are deliberately absent: this slice is persisted. */
interface ConsolePreferences {
  /** Null until the user changes the defaults. */
  outputSettings: OutputSettings | null;
  /** The sACN component identifier of this installation, as a UUID. Null before the first output. */
  cid: string | null;
  levelUnit: LevelUnit;
}

const initialState: ConsolePreferences = {
  outputSettings: null,
  cid: null,
  levelUnit: 'percent',
};

export const consoleSlice = createSlice({
  name: 'console',
  initialState,
  reducers: {
    consolePreferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<ConsolePreferences>>,
    ) => ({...state, ...payload}),
  },
});

export const {consolePreferencesChanged} = consoleSlice.actions;
