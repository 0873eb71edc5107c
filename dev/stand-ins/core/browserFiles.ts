import {sanitizeFileName} from '../../../domain/files/fileNames';
import {createTemporaryPath, getExtension} from '../../../domain/files/paths';
import type {FilePicker, Sharing} from '../../../services/device';
import type {FileStore} from '../../../services/FileStore';

/** Opens the browser's file dialog. Resolves to no files when it is canceled. */
export function chooseBrowserFiles(options: {
  multiple: boolean;
  accept?: string;
}): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...options,
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserFilePicker(fileStore: FileStore): FilePicker {
  async function storeFile(file: File) {
    const path = createTemporaryPath(getExtension(file.name));
    await fileStore.writeFile(path, new Uint8Array(await file.arrayBuffer()));
    return {path, name: file.name};
  }
  return {
    async pickFiles({allowMultiple}) {
      return Promise.all(
        (await chooseBrowserFiles({multiple: allowMultiple})).map(storeFile),
      );
    },
  };
}

/** Sharing a file downloads it. */
export function createBrowserSharing(fileStore: FileStore): Sharing {
  return {
    async shareFile({path, name}) {
      Object.assign(document.createElement('a'), {
        href: fileStore.getUri(path),
        download: sanitizeFileName(name),
      }).click();
      return true;
    },
  };
}
