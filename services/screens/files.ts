import type {NamedFile} from '../FileStore';
import type {NoProps} from './NoProps';

export interface FilesScreenProps {
  Files: NoProps;
  BundleImport: {file: NamedFile};
  FileImport: {file: NamedFile};
  RecentlyDeleted: NoProps;
  Sync: NoProps;
  Subscription: NoProps;
  Paywall: NoProps;
  Legal: {page: 'terms' | 'privacy'};
}
