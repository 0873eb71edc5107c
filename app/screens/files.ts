import type {FilesScreenProps} from '../../services/screens/files';
import {Legal} from '../../views/legal/Legal';
import {Paywall} from '../../views/subscription/Paywall';
import {Subscription} from '../../views/subscription/Subscription';
import type {ScreenList} from './ScreenList';

export const filesScreens: ScreenList<FilesScreenProps> = {
  Files: {getComponent: () => () => null},
  BundleImport: {getComponent: () => () => null},
  FileImport: {getComponent: () => () => null},
  RecentlyDeleted: {getComponent: () => () => null},
  Sync: {getComponent: () => () => null},
  Subscription: {getComponent: () => Subscription},
  Paywall: {getComponent: () => Paywall, isModal: true},
  Legal: {getComponent: () => Legal},
};
