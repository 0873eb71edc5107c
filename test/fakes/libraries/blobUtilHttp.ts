// Replaces react-native-blob-util, adding real HTTP requests to the fake file system.
import mapKeys from 'lodash-es/mapKeys';
import upperFirst from 'lodash-es/upperFirst';
import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {buffer} from 'node:stream/consumers';
import blobUtil, {files} from './blobUtil';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';

function config({path}: {path?: string}) {
  return {
    fetch(
      method: string,
      url: string,
      headers: Record<string, string>,
      body?: string,
    ) {
      const request = createRequest(url, {method, headers, agent: false});
      request.end(
        body?.startsWith(FILE_PREFIX)
          ? files.get(body.slice(FILE_PREFIX.length))
          : body,
      );

      const promise = once(request, 'response').then(async ([response]) => {
        const content = await buffer(response);
        // The body is saved whatever the status.
        if (path) {
          files.set(path, content);
        }
        return {
          // Header names keep the server's case.
          info: () => ({
            status: response.statusCode,
            headers: mapKeys(response.headers, (_value, name) =>
              upperFirst(name),
            ),
          }),
          text: () => content.toString(),
        };
      });
      const task: object = Object.assign(promise, {
        progress: () => task,
        uploadProgress: () => task,
        cancel: () => request.destroy(),
      });
      return task;
    },
  };
}

export default {
  ...blobUtil,
  config,
  wrap: (path: string) => FILE_PREFIX + path,
};
