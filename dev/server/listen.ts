import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Port 0 picks a free one. */
export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<RunningServer> {
  // No idle timeout: closing a kept-alive socket as a client reuses it would look like a dropped response.
  const server = createServer({ keepAliveTimeout: 0 }, listener).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
