import {Linking} from 'react-native';
import {createTemporaryPath, getExtension} from '../../domain/files/paths';
import type {CoreServices} from '../../services/CoreServices';
import type {InboxServices} from '../../services/inbox';

// SceneDelegate.swift and Inbox.kt copy each file to <id>.data in this directory,
// then write its name to <id>.name, then raise a url event.
const INBOX_DIRECTORY = 'incoming';
const NAME_SUFFIX_PATTERN = /\.name$/;

export function createInboxServices({
  fileStore,
}: Pick<CoreServices, 'fileStore'>): InboxServices {
  return {
    inbox: {
      async takeFile() {
        const files = await fileStore.listFiles(INBOX_DIRECTORY);
        const nameFile = files.find(file =>
          NAME_SUFFIX_PATTERN.test(file.path),
        );
        if (!nameFile) {
          return null;
        }
        const name = await fileStore.readText(nameFile.path);
        const dataPath = nameFile.path.replace(NAME_SUFFIX_PATTERN, '.data');
        let path = null;
        if (await fileStore.hasFile(dataPath)) {
          path = createTemporaryPath(getExtension(name));
          await fileStore.moveFile(dataPath, path);
        }
        await fileStore.deletePath(nameFile.path);
        return {name, path};
      },

      onArrival(listener) {
        const subscription = Linking.addEventListener('url', listener);
        return () => subscription.remove();
      },
    },
  };
}
