import { hash } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";
import type { Request, Response, Router } from "express";
import { ProblemError } from "./problem.ts";

const gzip = promisify(zlib.gzip);

/** Public routes that answer from memory. `refresh` reloads them from the database. */
export type CachedResource = { router: Router; refresh: () => Promise<void> };

export type CachedResponse = {
  update: (body: unknown) => Promise<void>;
  send: (request: Request, response: Response) => void;
};

function acceptsGzip(request: Request): boolean {
  // Phones and browsers list gzip first and without a weight, which needs no negotiation.
  if (/^gzip(,|$)/.test(request.headers["accept-encoding"] ?? "")) return true;
  return request.acceptsEncodings("gzip") === "gzip";
}

/** A JSON response that is serialized, hashed and compressed once per change, not per request. */
export function createCachedResponse(cacheControl: string): CachedResponse {
  let content: { etag: string; plainBody: Buffer; gzipBody: Buffer } | undefined;

  async function update(body: unknown) {
    const plainBody = Buffer.from(JSON.stringify(body));
    const etag = `W/"${hash("sha1", plainBody, "base64url")}"`;
    if (etag === content?.etag) return;
    content = { etag, plainBody, gzipBody: await gzip(plainBody, { level: 9 }) };
  }

  function send(request: Request, response: Response) {
    if (!content) throw new ProblemError(503, "The response has not been loaded yet");
    response.setHeader("ETag", content.etag);
    response.setHeader("Cache-Control", cacheControl);
    response.setHeader("Vary", "Accept-Encoding");
    // `request.fresh` ignores If-None-Match beside "Cache-Control: no-cache", which fetch() adds.
    if (request.headers["if-none-match"]?.includes(content.etag)) {
      response.status(304).end();
      return;
    }
    const isGzipAccepted = acceptsGzip(request);
    if (isGzipAccepted) response.setHeader("Content-Encoding", "gzip");
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    response.end(isGzipAccepted ? content.gzipBody : content.plainBody);
  }

  return { update, send };
}
