import express from "express";
import { onTestFinished } from "vitest";
import { startListening } from "../../src/http/listen.ts";

/** A push gateway on loopback that records each request, until the test ends. */
export async function startPushGatewayStub(registerCleanup = onTestFinished) {
  const requests = [];
  const stub = {
    requests,
    listTokens: () => requests.map((request) => request.body.token),
    /** Replace this to fail, delay or withhold the response. */
    sendResponse: (response) => response.status(204).end(),
  };
  const app = express().post("/send", express.json(), (request, response) => {
    requests.push(request);
    stub.sendResponse(response);
  });
  const { url, close } = await startListening(app, "127.0.0.1", 0);
  registerCleanup(() => close(0));
  return Object.assign(stub, { url: `${url}/send` });
}
