import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import {calculatorsSlice} from './calculators/slice';
import {consoleSlice} from './console/slice';
import {filesSlice} from './files/slice';
import {networkSlice} from './network/slice';
import {paperworkSlice} from './paperwork/slice';
import {recordsReducer} from './records/slice';
import {settingsSlice} from './settings';
import {subscriptionSlice} from './subscription/slice';
import {syncIndexSlice} from './sync/indexSlice';
import {syncSlice} from './sync/slice';

/** Every slice is persisted. Only records sync; the other slices stay on this device. */
export const rootReducer = combineSlices(
  {records: recordsReducer},
  calculatorsSlice,
  consoleSlice,
  filesSlice,
  networkSlice,
  paperworkSlice,
  settingsSlice,
  subscriptionSlice,
  syncIndexSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
