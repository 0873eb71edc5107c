import {createRecordFields, type StoredRecord} from '../records/StoredRecord';

export interface Folder extends StoredRecord {
  name: string;
  /** Null at the top level. */
  parentId: string | null;
}

export const FILE_KINDS = ['link', 'pdf', 'image', 'other'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** A link has a url. Every other kind has a filePath. */
export interface FileItem extends StoredRecord {
  folderId: string | null;
  kind: FileKind;
  name: string;
  url: string | null;
  filePath: string | null;
  sizeBytes: number;
  /** Empty when there is none. */
  category: string;
  favorite: boolean;
  createdAt: number;
}

export interface LibraryContents {
  folders: Folder[];
  fileItems: FileItem[];
}

export function createFolder(
  fields: Pick<Folder, 'name'> & Partial<Folder>,
): Folder {
  return {...createRecordFields(), parentId: null, ...fields};
}

export function createFileItem(
  fields: Pick<FileItem, 'name' | 'kind'> & Partial<FileItem>,
): FileItem {
  return {
    ...createRecordFields(),
    folderId: null,
    url: null,
    filePath: null,
    sizeBytes: 0,
    category: '',
    favorite: false,
    createdAt: Date.now(),
    ...fields,
  };
}
