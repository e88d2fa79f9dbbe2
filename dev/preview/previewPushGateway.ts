import { FakePushGateway } from "../FakePushGateway";

/** Set this localStorage key to "denied" to preview the app without permission. */
const PERMISSION_KEY = "preview-notification-permission";

/** Keeps the permission across reloads, as a phone does. */
class PreviewPushGateway extends FakePushGateway {
  override async requestPermission() {
    await super.requestPermission();
    localStorage.setItem(PERMISSION_KEY, this.permission);
  }

  /** Acts as a user who allows notifications in Settings and returns to the app. */
  override async openSettings() {
    await this.requestPermission();
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
  }
}

export function createPreviewPushGateway(): FakePushGateway {
  const storedValue = localStorage.getItem(PERMISSION_KEY);
  const isDetermined = storedValue === "granted" || storedValue === "denied";
  return new PreviewPushGateway({ permission: isDetermined ? storedValue : "undetermined" });
}
