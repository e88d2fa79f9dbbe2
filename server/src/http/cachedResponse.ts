import { hash } from "node:crypto";
import type { OutgoingHttpHeaders } from "node:http";
import { promisify } from "node:util";
import zlib from "node:zlib";
import type { Request, RequestHandler, Response } from "express";
import { ProblemError } from "./problem.ts";

const gzip = promisify(zlib.gzip);

/** A public GET route that answers from memory. `refresh` reloads it from the database. */
export type CachedResource = {
  path: string;
  handleRequest: RequestHandler;
  refresh: () => Promise<void>;
};

export type CachedResponse = {
  update: (body: unknown) => Promise<void>;
  send: (request: Request, response: Response) => void;
};

function acceptsGzip(request: Request): boolean {
  // Phones and browsers list gzip first and without a weight, which needs no negotiation.
  if (/^gzip(,|$)/.test(request.headers["accept-encoding"] ?? "")) return true;
  return request.acceptsEncodings("gzip") === "gzip";
}

async function buildVariants(json: Buffer, etag: string) {
  const cacheHeaders = {
    etag,
    // Every request revalidates, so that no HTTP cache delays a warning or a closure.
    "cache-control": "public, max-age=0, must-revalidate",
    vary: "Accept-Encoding",
  };
  const buildVariant = (body: Buffer, encodingHeaders: OutgoingHttpHeaders) => ({
    body,
    headers: {
      ...cacheHeaders,
      ...encodingHeaders,
      "content-type": "application/json; charset=utf-8",
      "content-length": String(body.length),
    },
  });
  return {
    cacheHeaders,
    plain: buildVariant(json, {}),
    gzip: buildVariant(await gzip(json, { level: 9 }), { "content-encoding": "gzip" }),
  };
}

/** A JSON response that is serialized, hashed and compressed once per change, not per request. */
export function createCachedResponse(): CachedResponse {
  let variants: Awaited<ReturnType<typeof buildVariants>> | undefined;

  async function updateBody(body: unknown) {
    const json = Buffer.from(JSON.stringify(body));
    const etag = `W/"${hash("sha1", json, "base64url")}"`;
    if (etag !== variants?.cacheHeaders.etag) variants = await buildVariants(json, etag);
  }

  function sendResponse(request: Request, response: Response) {
    if (!variants) throw new ProblemError(503, "The response has not been loaded yet");
    // `request.fresh` ignores If-None-Match beside "Cache-Control: no-cache", which fetch() adds.
    if (request.headers["if-none-match"]?.includes(variants.cacheHeaders.etag)) {
      response.writeHead(304, variants.cacheHeaders).end();
      return;
    }
    const { headers, body } = acceptsGzip(request) ? variants.gzip : variants.plain;
    response.writeHead(200, headers).end(body);
  }

  return { update: updateBody, send: sendResponse };
}
