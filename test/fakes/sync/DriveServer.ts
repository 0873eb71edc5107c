import type {Spec} from '@trimheight/drive-auth';
import uniqueId from 'lodash-es/uniqueId';
import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

const PAGE_SIZE = 2;
const CHUNK_MULTIPLE_BYTES = 256 * 1024;
const CONTENT_RANGE_PATTERN = /^bytes (?:(\d+)-\d+|\*)\/(\d+)$/;

interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export function createErrorReply(code: number, reason: string): Reply {
  return {
    status: code,
    body: JSON.stringify({error: {code, errors: [{domain: 'global', reason}]}}),
  };
}

/** The part of Drive API v3 that the app folder uses, on a loopback port, with the tokens that it accepts. */
export class DriveServer {
  readonly files = new Map<string, {name: string; content: Buffer}>();
  private readonly sessions = new Map<
    string,
    {name: string; content: Buffer}
  >();
  private readonly validTokens = new Set<string>();
  private cachedToken: string | null = null;
  hasConsent = true;
  /** Replaces the next replies. */
  readonly injectedReplies: Reply[] = [];
  /** Drive may store only part of a chunk. */
  maxStoredBytesPerChunk = Infinity;
  origin = '';

  /** Like Google Play services, it returns a cached token until that token is cleared. */
  readonly authModule: Spec = {
    requestToken: async isInteractive => {
      this.hasConsent ||= isInteractive;
      if (this.hasConsent && !this.cachedToken) {
        this.cachedToken = uniqueId('token');
        this.validTokens.add(`Bearer ${this.cachedToken}`);
      }
      return this.cachedToken;
    },
    clearToken: async () => {
      this.cachedToken = null;
    },
  };

  private readonly server = createServer(async (request, response) => {
    const content = await buffer(request);
    const {status, headers, body} =
      this.injectedReplies.shift() ?? this.routeRequest(request, content);
    response.writeHead(status, headers).end(body);
  });

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }

  expireTokens() {
    this.validTokens.clear();
  }

  private routeRequest(
    {method, url, headers}: IncomingMessage,
    content: Buffer,
  ): Reply {
    const {pathname, searchParams} = new URL(url!, this.origin);
    if (!this.validTokens.has(headers.authorization ?? '')) {
      return createErrorReply(401, 'authError');
    }
    if (
      pathname === '/upload/drive/v3/files' &&
      searchParams.get('uploadType') === 'resumable'
    ) {
      return method === 'POST'
        ? this.startUpload(JSON.parse(content.toString()))
        : this.storeChunk(
            searchParams.get('upload_id')!,
            headers['content-range']!,
            content,
          );
    }
    if (pathname === '/drive/v3/files') {
      return this.listFiles(searchParams);
    }
    const id = pathname.replace('/drive/v3/files/', '');
    const file = this.files.get(id);
    if (!file) {
      return createErrorReply(404, 'notFound');
    }
    if (method === 'DELETE') {
      this.files.delete(id);
      return {status: 204};
    }
    return {
      status: 200,
      body:
        searchParams.get('alt') === 'media'
          ? file.content
          : JSON.stringify({id}),
    };
  }

  private listFiles(query: URLSearchParams): Reply {
    if (query.get('spaces') !== 'appDataFolder') {
      return createErrorReply(403, 'insufficientScopes');
    }
    const fields = query.get('fields') ?? 'nextPageToken';
    const start = Number(query.get('pageToken')?.replace('page+', '') ?? 0);
    const end = start + PAGE_SIZE;
    const files = [...this.files]
      .slice(start, end)
      .map(([id, {name, content}]) => ({
        id,
        name,
        size: fields.includes('size') ? String(content.length) : undefined,
      }));
    const nextPageToken =
      end < this.files.size && fields.includes('nextPageToken')
        ? `page+${end}`
        : undefined;
    return {status: 200, body: JSON.stringify({files, nextPageToken})};
  }

  private startUpload({
    name,
    parents,
  }: {
    name: string;
    parents?: string[];
  }): Reply {
    if (parents?.[0] !== 'appDataFolder') {
      return createErrorReply(403, 'insufficientFilePermissions');
    }
    const id = uniqueId('file');
    this.sessions.set(id, {name, content: Buffer.alloc(0)});
    return {
      status: 200,
      headers: {
        Location: `${this.origin}/upload/drive/v3/files?uploadType=resumable&upload_id=${id}`,
      },
    };
  }

  private storeChunk(id: string, contentRange: string, chunk: Buffer): Reply {
    const session = this.sessions.get(id)!;
    const [, start = 0, total] = CONTENT_RANGE_PATTERN.exec(contentRange)!;
    const isLast = Number(start) + chunk.length === Number(total);
    if (
      Number(start) !== session.content.length ||
      (!isLast && chunk.length % CHUNK_MULTIPLE_BYTES !== 0)
    ) {
      return createErrorReply(400, 'badRequest');
    }
    session.content = Buffer.concat([
      session.content,
      chunk.subarray(0, this.maxStoredBytesPerChunk),
    ]);
    if (session.content.length < Number(total)) {
      return {
        status: 308,
        headers: {Range: `bytes=0-${session.content.length - 1}`},
      };
    }
    this.files.set(id, session);
    return {status: 200, body: JSON.stringify({id})};
  }
}
