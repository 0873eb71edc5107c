import {
  array,
  boolean,
  number,
  object,
  string,
  ValidationError,
  type InferType,
  type Schema,
} from 'yup';
import {FILE_KINDS} from '../../domain/files/records';
import {isWebUrl} from '../../domain/files/webUrls';
import {ImportError} from '../../domain/imports/ImportError';
import {MAX_ENTRY_COUNT, MAX_NESTING_DEPTH} from '../../domain/imports/limits';
import type {Task} from '../../domain/tasks/Task';

export const BUNDLE_EXTENSION = 'stbundle';
export const BUNDLE_FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'bundle.json';

/** An index into folders, or null for the bundle's top level. */
const folderIndexSchema = number().integer().min(0).nullable().defined();

const headerSchema = object({
  formatVersion: number().oneOf([BUNDLE_FORMAT_VERSION]).required(),
  name: string().required(),
  folders: array().required(),
  items: array().required(),
});
const folderSchema = object({
  name: string().required(),
  parentIndex: folderIndexSchema,
});
const itemSchema = object({
  name: string().defined(),
  kind: string().oneOf(FILE_KINDS).required(),
  folderIndex: folderIndexSchema,
  category: string().defined(),
  favorite: boolean().required(),
  /** The URL of a link, or the archive entry of a file. */
  source: string().required(),
});

export type ManifestFolder = InferType<typeof folderSchema>;
export type ManifestItem = InferType<typeof itemSchema>;

export interface Manifest {
  formatVersion: number;
  name: string;
  /** A parent comes before its children, so there is no cycle. */
  folders: ManifestFolder[];
  items: ManifestItem[];
}

function createContentError(detail: string): ImportError {
  return new ImportError({kind: 'invalidContent', detail});
}

function validateValue<Value>(schema: Schema<Value>, value: unknown): Value {
  try {
    return schema.validateSync(value, {strict: true});
  } catch (error) {
    throw error instanceof ValidationError
      ? createContentError(
          `${MANIFEST_ENTRY_NAME} has a missing or invalid ${error.path || 'object'}`,
        )
      : error;
  }
}

export async function parseManifest(
  json: unknown,
  task: Task,
): Promise<Manifest> {
  if (
    Number((json as Partial<Manifest> | null)?.formatVersion) >
    BUNDLE_FORMAT_VERSION
  ) {
    throw new ImportError({kind: 'newerVersion'});
  }
  const manifest: Manifest = validateValue(headerSchema, json);
  if (manifest.folders.length + manifest.items.length > MAX_ENTRY_COUNT) {
    throw new ImportError({kind: 'tooManyEntries'});
  }

  const depths: number[] = [];
  for (const folder of manifest.folders) {
    const {name, parentIndex} = validateValue(folderSchema, folder);
    if (parentIndex !== null && parentIndex >= depths.length) {
      throw createContentError(`the folder “${name}” has no parent`);
    }
    const depth = parentIndex === null ? 1 : depths[parentIndex] + 1;
    if (depth > MAX_NESTING_DEPTH) {
      throw new ImportError({kind: 'nestingTooDeep'});
    }
    depths.push(depth);
    await task.yieldIfDue();
  }

  for (const item of manifest.items) {
    const {name, kind, folderIndex, source} = validateValue(itemSchema, item);
    if (folderIndex !== null && folderIndex >= depths.length) {
      throw createContentError(`“${name}” is in a folder that doesn’t exist`);
    }
    if (kind === 'link' && !isWebUrl(source)) {
      throw createContentError(`the link “${name}” isn’t a web address`);
    }
    await task.yieldIfDue();
  }
  return manifest;
}
