import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";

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
): Promise<Listener> {
  const server = createServer(handleRequest).listen(port, host);
  await once(server, "listening");
  const address = server.address() as AddressInfo;

  async function close(drainTimeoutMs: number) {
    const drainTimer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
    await once(server.close(), "close");
    clearTimeout(drainTimer);
  }

  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`, close };
}
