import type {NamedFile} from '../FileStore';
import type {NoProps} from './NoProps';

export interface FilesScreenProps {
  /** The tab shows the top level. */
  Files: {folderId?: string};
  FileViewer: {fileItemId: string};
  BundleImport: {file: NamedFile};
  FileImport: {file: NamedFile; moreFiles?: NamedFile[]};
  RecentlyDeleted: NoProps;
  Sync: NoProps;
  SyncConflicts: NoProps;
  Subscription: NoProps;
  Paywall: NoProps;
  Legal: {page: 'terms' | 'privacy'};
}
