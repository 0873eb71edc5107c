import type {StoredRecord} from '../records/StoredRecord';

export interface Folder extends StoredRecord {
  name: string;
  parentId: string | null;
}

export interface FileItem extends StoredRecord {
  folderId: string | null;
  kind: 'link' | 'pdf' | 'image' | 'other';
  name: string;
  url: string | null;
  filePath: string | null;
  category: string;
  favorite: boolean;
}
