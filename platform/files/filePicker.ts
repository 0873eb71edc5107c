import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {createTemporaryPath, getExtension} from '../../domain/files/paths';
import type {FilePicker} from '../../services/device';
import type {FileStore, NamedFile} from '../../services/FileStore';

async function pickDocuments(
  allowMultiple: boolean,
): Promise<DocumentPickerResponse[]> {
  try {
    // Android has no MIME type for MVR, GDTF or showfiles.
    return await pick({
      type: [types.allFiles],
      allowMultiSelection: allowMultiple,
    });
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

export function createFilePicker(fileStore: FileStore): FilePicker {
  async function copyDocument({
    uri,
    name,
  }: DocumentPickerResponse): Promise<NamedFile> {
    const extension = getExtension(name ?? '');
    const fileName = `file.${extension}`;
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Cannot copy ${name}: ${copy.copyError}`);
    }
    const path = createTemporaryPath(extension);
    await fileStore.moveExternalFile(copy.localUri, path);
    return {path, name: name ?? fileName};
  }

  return {
    async pickFiles({allowMultiple}) {
      return Promise.all(
        (await pickDocuments(allowMultiple)).map(copyDocument),
      );
    },
  };
}
