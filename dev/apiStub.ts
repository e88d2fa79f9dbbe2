import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

type StubRequest = { route: string; url: URL; headers: IncomingHttpHeaders; body: unknown };
type StubResponse = { status?: number; body?: unknown } | "hang";
type StubHandler = StubResponse | ((request: StubRequest) => StubResponse);

/**
 * A loopback stand-in for the Lake Day server. Each route returns a given record or status, or
 * hangs. A route is a method and a first path segment, such as "GET /conditions".
 */
export async function startApiStub() {
  const handlers = new Map<string, StubHandler>();
  const requests: StubRequest[] = [];
  let isReachable = true;

  const server = createServer((incoming, outgoing) => {
    text(incoming).then(sendResponse, () => outgoing.destroy());

    function sendResponse(bodyText: string) {
      const url = new URL(incoming.url ?? "/", "http://localhost");
      const route = `${incoming.method} /${url.pathname.split("/")[1]}`;
      const body: unknown = bodyText ? JSON.parse(bodyText) : undefined;
      const request = { route, url, headers: incoming.headers, body };
      requests.push(request);

      const handler = handlers.get(route) ?? { status: 404 };
      const response = typeof handler === "function" ? handler(request) : handler;
      if (response === "hang") return;
      outgoing.writeHead(response.status ?? 200, {
        "Content-Type": "application/json",
        Connection: "close",
      });
      outgoing.end(JSON.stringify(response.body));
    }
  });
  server.on("connection", (socket) => {
    if (!isReachable) socket.destroy();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setResponse: (route: string, handler: StubHandler) => void handlers.set(route, handler),
    setReachable: (value: boolean) => void (isReachable = value),
    getRequests: (route: string) => requests.filter((request) => request.route === route),
    stop: () => server.close().closeAllConnections(),
  };
}
