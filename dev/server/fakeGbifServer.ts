import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveStatic from 'serve-static';

import { createFakeGbif, type FakeGbif } from '../../test/fakeGbif';
import { loadSampleData } from '../../test/fakeGbif/loadSampleData';
import { PREVIEW_CONFIG_PATH, type PreviewConfig } from '../previewConfig';

import { createRenderers } from './renderers';

export interface FakeGbifServer {
  /** The origin, without a trailing slash. */
  url: string;
  /** Gives access to the request log and to fault injection. */
  gbif: FakeGbif;
  close(): Promise<void>;
}

interface FakeGbifServerOptions {
  sampleDataDirectory: string;
  /** Files to serve on the same origin. */
  staticDirectory?: string;
}

const LOOPBACK_ADDRESS = '127.0.0.1';

const CORS_HEADERS = new Headers({
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': 'Retry-After',
});

async function forwardToGbif(gbif: FakeGbif, request: IncomingMessage, response: ServerResponse) {
  const abortController = new AbortController();
  response.on('close', () => abortController.abort());
  const gbifResponse = await gbif.fetch(`${gbif.baseUrl}${request.url}`, {
    headers: Object.entries(request.headers).map(([name, value]) => [name, String(value)]),
    signal: abortController.signal,
  });
  const body = new Uint8Array(await gbifResponse.arrayBuffer());
  if (gbifResponse.ok && gbifResponse.headers.get('Content-Type')?.startsWith('image/')) {
    response.setHeader('Cache-Control', 'public, max-age=1200');
  }
  response.writeHead(gbifResponse.status, Object.fromEntries(gbifResponse.headers)).end(body);
}

/** Serves the fake GBIF, with real images and density tiles, on a free loopback port. */
export async function startFakeGbifServer({
  sampleDataDirectory,
  staticDirectory,
}: FakeGbifServerOptions): Promise<FakeGbifServer> {
  const data = loadSampleData(sampleDataDirectory);
  const gbif = createFakeGbif(data, createRenderers(path.join(sampleDataDirectory, 'photos')));
  const previewConfig: PreviewConfig = {
    defaultLocation: data.defaultLocation,
    dataId: path.resolve(sampleDataDirectory),
  };
  const serveFile = staticDirectory ? serveStatic(staticDirectory) : undefined;

  const server = createServer((request, response) => {
    response.setHeaders(CORS_HEADERS);
    if (request.method === 'OPTIONS' || request.url === '/favicon.ico') {
      response.writeHead(204).end();
    } else if (request.url === PREVIEW_CONFIG_PATH) {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(previewConfig));
    } else if (serveFile && !/^\/v\d\//.test(request.url ?? '')) {
      serveFile(request, response, () => response.writeHead(404).end());
    } else {
      forwardToGbif(gbif, request, response).catch((error: unknown) => {
        // A client that aborted has already closed the connection.
        if (!response.destroyed) console.error(`Request ${request.url} failed: ${error}`);
        response.destroy();
      });
    }
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    gbif,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
