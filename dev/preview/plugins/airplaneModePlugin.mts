import type {IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
import {
  AIRPLANE_MODE_COOKIE,
  API_PATH,
  CLOSE_SOCKETS_PATH,
} from '../apiProxy.mts';

function isInAirplaneMode(request: IncomingMessage): boolean {
  return request.headers.cookie?.includes(AIRPLANE_MODE_COOKIE) ?? false;
}

function configureServer(server: ViteDevServer | PreviewServer): void {
  const openSockets = new Set<Duplex>();

  server.httpServer?.on(
    'upgrade',
    (request: IncomingMessage, socket: Duplex) => {
      if (!request.url?.startsWith(`${API_PATH}/`)) {
        return;
      }
      openSockets.add(socket);
      socket.on('close', () => openSockets.delete(socket));
      if (isInAirplaneMode(request)) {
        socket.destroy();
      }
    },
  );

  server.middlewares.use(CLOSE_SOCKETS_PATH, (_request, response) => {
    openSockets.forEach(socket => socket.destroy());
    response.end();
  });

  server.middlewares.use(API_PATH, (request, _response, next) => {
    if (isInAirplaneMode(request)) {
      request.socket.destroy();
    } else {
      next();
    }
  });
}

/** Cuts the API connections of a browser whose dev panel has airplane mode on. */
export function createAirplaneModePlugin(): Plugin {
  return {
    name: 'airplane-mode',
    configureServer,
    configurePreviewServer: configureServer,
  };
}
