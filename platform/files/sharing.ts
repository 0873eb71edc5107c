import Share from 'react-native-share';
import {sanitizeFileName} from '../../domain/files/fileNames';
import {TEMPORARY_DIRECTORY} from '../../domain/files/paths';
import {createId} from '../../domain/records/StoredRecord';
import type {Sharing} from '../../services/device';
import {fileStore} from './fileStore';

export const sharing: Sharing = {
  async shareFile(file, mimeType) {
    // The receiver sees the name on disk, and Android shares only from the cache directory.
    const sharedPath = `${TEMPORARY_DIRECTORY}/${createId()}/${sanitizeFileName(file.name)}`;
    await fileStore.copyFile(file.path, sharedPath);
    const result = await Share.open({
      url: fileStore.getUri(sharedPath),
      type: mimeType,
      failOnCancel: false,
    });
    return result.success;
  },
};
