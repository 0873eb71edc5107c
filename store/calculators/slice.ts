import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SwitchCount} from '../../domain/dip/dipSwitches';
import type {DimmerCurve} from '../../domain/photometrics/solver';
import type {FrameRateName} from '../../domain/timecode/frameRates';

/** Each tool reopens as it was left. Fields hold text as typed, valid or not. */
const initialState = {
  timecode: {
    frameRateName: '25' as FrameRateName,
    startsAtTimeOfDay: false,
    startText: '01:00:00:00',
    userBitsText: '',
    levelText: '-12',
    offsetText: '0',
  },
  dip: {switchCount: 9 as SwitchCount, isUpsideDown: false},
  cct: {
    sourceText: '3200',
    targetText: '5600',
    brand: 'LEE' as 'LEE' | 'Rosco',
    gelIds: [] as string[],
  },
  solver: {
    unknown: 'illuminance' as 'illuminance' | 'distance' | 'intensity',
    /** Null when the intensity and angles are typed in. */
    profileId: null as string | null,
    candelaText: '20000',
    beamAngleText: '25',
    fieldAngleText: '40',
    distanceText: '5',
    illuminanceText: '500',
    illuminanceUnit: 'lux' as 'lux' | 'footCandles',
    incidenceText: '0',
  },
  exposure: {
    isoText: '800',
    frameRateText: '24',
    shutterAngleText: '180',
    meterConstant: 250,
  },
  modifiers: {
    /** Gels and custom modifiers. An id may repeat. */
    modifierIds: [] as string[],
    dimmerText: '100',
    dimmerCurve: 'linear' as DimmerCurve,
  },
};

export type CalculatorsState = typeof initialState;

export const calculatorsSlice = createSlice({
  name: 'calculators',
  initialState,
  reducers: {
    profileChosen({solver}, {payload: profileId}: PayloadAction<string>) {
      solver.profileId = profileId;
      // A profile supplies the intensity, which then cannot be the unknown.
      if (solver.unknown === 'intensity') {
        solver.unknown = 'illuminance';
      }
    },
    calculatorChanged(
      state,
      {payload}: PayloadAction<{name: keyof CalculatorsState; changes: object}>,
    ) {
      Object.assign(state[payload.name], payload.changes);
    },
  },
});

export const {calculatorChanged, profileChosen} = calculatorsSlice.actions;
