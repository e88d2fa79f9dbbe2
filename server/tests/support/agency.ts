import express from "express";
import { onTestFinished } from "vitest";
import { configSchema, parseConfig } from "../../src/config.ts";
import { startListening } from "../../src/http/listen.ts";
import { createAgencyClients } from "../../src/sources/clients.ts";

/** Points every agency client at a loopback server that answers with `handleRequest`. */
export async function startAgencyMock(handleRequest, environment = {}) {
  const requests = [];
  const app = express().use((request, response) => {
    requests.push(request);
    handleRequest(request, response, requests.length);
  });
  const { url, close } = await startListening(app, "127.0.0.1", 0);
  onTestFinished(() => close(0));

  const config = parseConfig(configSchema, {
    DATABASE_URL: "postgres://localhost/unused",
    USGS_BASE_URL: url,
    USACE_BASE_URL: url,
    NWS_BASE_URL: url,
    ...environment,
  });
  return { ...createAgencyClients(config, new AbortController().signal), url, requests };
}
