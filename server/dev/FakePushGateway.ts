import type { PushGateway } from "../src/push/pushGateway.ts";

export type Push = { token: string; title: string; body: string };

/** Records pushes in memory instead of delivering them. */
export class FakePushGateway implements PushGateway {
  readonly sentPushes: Push[] = [];
  /** While true, every send rejects. */
  isFailing = false;

  send(token: string, title: string, body: string): Promise<void> {
    if (this.isFailing) return Promise.reject(new Error("FakePushGateway.isFailing is true"));
    this.sentPushes.push({ token, title, body });
    return Promise.resolve();
  }
}
