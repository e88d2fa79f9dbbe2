import express from "express";
import supertest from "supertest";
import { expect, onTestFinished, test } from "vitest";
import { createCachedResponse } from "../../src/http/cachedResponse.ts";
import { startListening } from "../../src/http/listen.ts";

test.each([
  ["gzip", "gzip"],
  ["gzip, deflate, br", "gzip"],
  ["br, gzip;q=0.5", "gzip"],
  ["gzip;q=0", undefined],
  ["identity", undefined],
])("answers Accept-Encoding %j with the encoding %s", async (header, expectedEncoding) => {
  const cachedResponse = createCachedResponse("no-cache");
  await cachedResponse.update({ levelFt: 592 });
  const { url, close } = await startListening(express().use(cachedResponse.send), "127.0.0.1", 0);
  onTestFinished(() => close(0));

  const { headers, body } = await supertest(url).get("/").set("Accept-Encoding", header);
  expect([headers["content-encoding"], body]).toEqual([expectedEncoding, { levelFt: 592 }]);
});
