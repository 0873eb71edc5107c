import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NetworkUniverse} from '../../domain/network/universes';

interface NetworkState {
  lastViewedUniverse: NetworkUniverse;
}

const initialState: NetworkState = {
  lastViewedUniverse: {protocol: 'sacn', universe: 1},
};

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    universeViewed(state, {payload}: PayloadAction<NetworkUniverse>) {
      state.lastViewedUniverse = payload;
    },
  },
  selectors: {selectLastViewedUniverse: state => state.lastViewedUniverse},
});

export const {universeViewed} = networkSlice.actions;
export const {selectLastViewedUniverse} = networkSlice.selectors;
