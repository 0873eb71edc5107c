import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {TEST_LOGIN} from '../../../dev/stand-ins/fixture-library/sampleShareApi';

export const SERVED_FILE_TEXT = 'PK fixture';
const SESSION_COOKIE = 'PHPSESSID=second';
const LIST = [
  {rid: 7, manufacturer: 'Acme', fixture: 'Spot', uploader: 'Manuf.'},
];

function sendJson(response: ServerResponse, status: number, body: object) {
  response
    .writeHead(status, {'Content-Type': 'application/json'})
    .end(JSON.stringify({result: status === 200, ...body}));
}

async function answerLogin(request: IncomingMessage, response: ServerResponse) {
  const {user, password} = (await json(request)) as Record<string, string>;
  if (user !== TEST_LOGIN.userName || password !== TEST_LOGIN.password) {
    return sendJson(response, 401, {
      error: 'No valid user or password provided.',
    });
  }
  response.setHeader('Set-Cookie', [
    'PHPSESSID=first; expires=Sat, 09 Jan 2027 14:00:00 GMT; path=/',
    `${SESSION_COOKIE}; path=/; HttpOnly`,
  ]);
  sendJson(response, 200, {notice: 'Welcome'});
}

/** Serves the documented GDTF Share API on the loopback interface. */
export async function startShareServer() {
  const state = {
    isSessionValid: true,
    listRequestCount: 0,
    transfer: 'complete' as 'complete' | 'interrupted' | 'stalled',
  };

  function answerDownload(url: URL, response: ServerResponse) {
    if (url.searchParams.get('rid') !== '7') {
      return sendJson(response, 404, {error: 'File does not exist.'});
    }
    response.writeHead(200, {'Content-Type': 'application/octet-stream'});
    response.write(SERVED_FILE_TEXT, () => {
      if (state.transfer === 'complete') {
        response.end();
      } else if (state.transfer === 'interrupted') {
        response.destroy();
      }
    });
  }

  const server = createServer((request, response) => {
    const url = new URL(request.url!, 'http://127.0.0.1');
    if (url.pathname === '/login.php') {
      answerLogin(request, response);
    } else if (
      !state.isSessionValid ||
      request.headers.cookie !== SESSION_COOKIE
    ) {
      sendJson(response, 401, {error: 'Unauthorized.'});
    } else if (url.pathname === '/getList.php') {
      state.listRequestCount += 1;
      sendJson(response, 200, {list: LIST});
    } else {
      answerDownload(url, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    state,
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
