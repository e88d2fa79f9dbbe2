import { client } from "@/api/generated/client.gen";

const REQUEST_TIMEOUT_MS = 10_000;

/** app.config.ts requires an HTTPS URL in a production build. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL || "http://localhost:3000";

export function configureApiClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl.replace(/\/+$/, ""), timeout: REQUEST_TIMEOUT_MS });
}
