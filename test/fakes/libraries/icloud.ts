// Replaces @trimheight/icloud, over the files of the blob-util fake.
import type {Spec} from '@trimheight/icloud';
import {files} from './blobUtil';

export function createFakeICloudModule() {
  const state = {isSignedIn: true, uploadErrorCode: 0};
  const container = new Map<string, Buffer>();

  function failIf(condition: boolean, code: string) {
    if (!state.isSignedIn || condition) {
      throw Object.assign(new Error('The operation couldn’t be completed'), {
        code: state.isSignedIn ? code : 'signedOut',
      });
    }
  }

  const module: Spec = {
    // The directory shows an evicted file as a placeholder, and the query shows its real name.
    async listFiles() {
      failIf(false, '');
      return [...container.keys()].flatMap(name => [
        {name: `.${name}.icloud`, uploadErrorCode: 0},
        {name, uploadErrorCode: state.uploadErrorCode},
      ]);
    },
    async uploadFile(name, sourcePath) {
      failIf(container.has(name), '516');
      container.set(name, files.get(sourcePath)!);
    },
    async downloadFile(name, targetPath) {
      failIf(!container.has(name), '260');
      files.set(targetPath, container.get(name)!);
    },
    deleteFile: async name => failIf(!container.delete(name), '4'),
  };
  return {state, module};
}

export default createFakeICloudModule().module;
