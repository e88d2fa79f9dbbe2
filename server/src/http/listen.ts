import { once } from "node:events";
import { createServer, type RequestListener, type ServerOptions } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";

// Longer than a load balancer's usual 60 s, so that it never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export type Listener = {
  url: string;
  /** Stops accepting connections and gives open requests `drainTimeoutMs` to finish. */
  close: (drainTimeoutMs: number) => Promise<void>;
};

/** Port 0 selects a free port. */
export async function startListening(
  handleRequest: RequestListener,
  host: string,
  port: number,
  options: ServerOptions = {},
): Promise<Listener> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, ...options },
    handleRequest,
  );
  await once(server.listen(port, host), "listening");
  const address = server.address() as AddressInfo;

  async function closeListener(drainTimeoutMs: number) {
    const drainTimer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
    // server.close() leaves a keep-alive connection open if it has a request in flight.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(server.close(), "close");
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    close: closeListener,
  };
}
