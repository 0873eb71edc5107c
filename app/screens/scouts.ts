import type {ScoutsScreenProps} from '../../services/screens/scouts';
import {ScoutArrange} from '../../views/scouts/arrange/ScoutArrange';
import {ScoutTabs} from '../../views/scouts/arrange/ScoutTabs';
import {ScoutCamera} from '../../views/scouts/camera/ScoutCamera';
import {ScoutEditor} from '../../views/scouts/editor/ScoutEditor';
import {ScoutNotes} from '../../views/scouts/notes/ScoutNotes';
import {Scouts} from '../../views/scouts/Scouts';
import {ScoutSun} from '../../views/scouts/sun/ScoutSun';
import {ScoutViewer} from '../../views/scouts/viewer/ScoutViewer';
import type {ScreenList} from './ScreenList';

export const scoutsScreens: ScreenList<ScoutsScreenProps> = {
  Scouts: {getComponent: () => Scouts},
  ScoutEditor: {getComponent: () => ScoutEditor},
  ScoutArrange: {getComponent: () => ScoutArrange},
  ScoutCamera: {getComponent: () => ScoutCamera, isModal: true},
  ScoutNotes: {getComponent: () => ScoutNotes, isModal: true},
  ScoutSun: {getComponent: () => ScoutSun},
  ScoutTabs: {getComponent: () => ScoutTabs},
  ScoutViewer: {getComponent: () => ScoutViewer, isModal: true},
};
