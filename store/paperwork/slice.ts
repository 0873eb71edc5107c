import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {OfficePaperName} from '../../formats/pdf/paperSizes';

interface PaperworkState {
  paperName: OfficePaperName;
}

const initialState: PaperworkState = {paperName: 'A4'};

export const paperworkSlice = createSlice({
  name: 'paperwork',
  initialState,
  reducers: {
    paperChosen(state, {payload}: PayloadAction<OfficePaperName>) {
      state.paperName = payload;
    },
  },
  selectors: {selectPaperName: state => state.paperName},
});

export const {paperChosen} = paperworkSlice.actions;
export const {selectPaperName} = paperworkSlice.selectors;
