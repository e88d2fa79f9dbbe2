export type NotificationPermission = "undetermined" | "granted" | "denied";

type Unsubscribe = () => void;

/** The phone's side of push notifications. */
export type PushGateway = {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt and resolves once the user has answered it. */
  requestPermission: () => Promise<void>;
  /** Opens the system settings in which the user can change the permission. */
  openSettings: () => Promise<void>;
  /**
   * Resolves to the push token, or to null without permission. It never prompts. It rejects when
   * permission is granted but the platform supplies no token.
   */
  register: (anonId: string) => Promise<string | null>;
  observeToken: (onChange: () => void) => Unsubscribe;
  /** Shows notifications that arrive in the foreground, and reports a tap on any notification. */
  observeNotifications: (onOpen: () => void) => Unsubscribe;
};
