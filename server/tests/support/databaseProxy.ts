import { once } from "node:events";
import { connect, createServer } from "node:net";
import pg from "pg";
import { onTestFinished } from "vitest";

/** A TCP proxy on loopback in front of the database of `databaseUrl`, until the test ends. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let state = "forwarding";

  function forwardData(source, destination) {
    sockets.add(source);
    source.on("data", (chunk) => state === "forwarding" && destination.write(chunk));
    source.on("end", () => state === "forwarding" && destination.end());
    source.on("error", () => destination.destroy());
    source.on("close", () => sockets.delete(source));
  }

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (clientSocket) => {
    if (state === "dropping") return clientSocket.destroy();
    const databaseSocket = connect({ ...target, noDelay: true });
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => {
    server.close();
    destroySockets();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete("host");
  return {
    url: url.href,
    /** Closes current and new connections, like a database that has stopped. */
    dropConnections() {
      state = "dropping";
      destroySockets();
    },
    /** Keeps connections open and discards their data, like a network partition. */
    discardData() {
      state = "discarding";
    },
    restore() {
      state = "forwarding";
    },
  };
}
