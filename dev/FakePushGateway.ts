import type { NotificationPermission, PushGateway } from "@/services/push/types";

type Settings = Pick<FakePushGateway, "permission" | "promptResult" | "isFailing">;

/** A phone's notification system, in memory. */
export class FakePushGateway implements PushGateway {
  permission: NotificationPermission = "undetermined";
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission = "granted";
  /** While true, the platform supplies no token. */
  isFailing = false;
  promptCount = 0;
  openSettingsCount = 0;

  private token = "fake-push-token";
  private readonly tokenListeners = new Set<() => void>();
  private readonly openListeners = new Set<() => void>();

  constructor(settings: Partial<Settings> = {}) {
    Object.assign(this, settings);
  }

  getPermission() {
    return Promise.resolve(this.permission);
  }

  requestPermission() {
    this.promptCount += 1;
    this.permission = this.promptResult;
    return Promise.resolve();
  }

  openSettings() {
    this.openSettingsCount += 1;
    return Promise.resolve();
  }

  register() {
    if (this.permission !== "granted") return Promise.resolve(null);
    if (this.isFailing) return Promise.reject(new Error("FakePushGateway.isFailing is true"));
    return Promise.resolve(this.token);
  }

  observeToken(onChange: () => void) {
    this.tokenListeners.add(onChange);
    return () => void this.tokenListeners.delete(onChange);
  }

  observeNotifications(onOpen: () => void) {
    this.openListeners.add(onOpen);
    return () => void this.openListeners.delete(onOpen);
  }

  changeToken(token: string) {
    this.token = token;
    this.tokenListeners.forEach((listener) => listener());
  }

  openNotification() {
    this.openListeners.forEach((listener) => listener());
  }
}
