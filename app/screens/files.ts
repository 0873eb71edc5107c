import type {FilesScreenProps} from '../../services/screens/files';

import type {ScreenList} from './ScreenList';

export const filesScreens: ScreenList<FilesScreenProps> = {
  Files: {getComponent: () => () => null},
  RecentlyDeleted: {getComponent: () => () => null},
  Sync: {getComponent: () => () => null},
  Subscription: {getComponent: () => () => null},
  Paywall: {getComponent: () => () => null},
};
