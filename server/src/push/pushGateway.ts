import axios from "axios";

export const SEND_TIMEOUT_MS = 10_000;

export interface PushGateway {
  /** Resolves once the gateway has accepted the notification. */
  send(token: string, title: string, body: string): Promise<void>;
}

export function createHttpPushGateway(url: string, bearerToken: string | undefined): PushGateway {
  const http = axios.create({
    headers: { Authorization: bearerToken && `Bearer ${bearerToken}` },
    maxRedirects: 0,
  });
  return {
    async send(token, title, body) {
      await http.post(
        url,
        { token, title, body },
        { signal: AbortSignal.timeout(SEND_TIMEOUT_MS) },
      );
    },
  };
}
