import type {NoProps} from './NoProps';

export interface FilesScreenProps {
  Files: NoProps;
  RecentlyDeleted: NoProps;
  Sync: NoProps;
  Subscription: NoProps;
  Paywall: NoProps;
}
