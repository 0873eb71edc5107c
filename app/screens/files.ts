import type {FilesScreenProps} from '../../services/screens/files';
import {BundleImport} from '../../views/files/BundleImport';
import {FileImport} from '../../views/files/FileImport';
import {Files} from '../../views/files/Files';
import {FileViewer} from '../../views/files/FileViewer';
import {Legal} from '../../views/legal/Legal';
import {RecentlyDeleted} from '../../views/recently-deleted/RecentlyDeleted';
import {Paywall} from '../../views/subscription/Paywall';
import {Subscription} from '../../views/subscription/Subscription';
import {Sync} from '../../views/sync/Sync';
import {SyncConflicts} from '../../views/sync/SyncConflicts';
import type {ScreenList} from './ScreenList';

export const filesScreens: ScreenList<FilesScreenProps> = {
  Files: {getComponent: () => Files},
  FileViewer: {getComponent: () => FileViewer},
  BundleImport: {getComponent: () => BundleImport},
  FileImport: {getComponent: () => FileImport},
  RecentlyDeleted: {getComponent: () => RecentlyDeleted},
  Sync: {getComponent: () => Sync},
  SyncConflicts: {getComponent: () => SyncConflicts},
  Subscription: {getComponent: () => Subscription},
  Paywall: {getComponent: () => Paywall, isModal: true},
  Legal: {getComponent: () => Legal},
};
