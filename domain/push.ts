/** Delivers notices to phones. The operator supplies it; Heartnote takes no push vendor. */
export interface PushSender {
  /** Links a device's APNs or FCM token to the person now signed in on it. */
  register(token: PushToken): Promise<void>;
  send(userId: string, title: string, body: string): Promise<void>;
}

export interface PushToken {
  userId: string;
  platform: string;
  value: string;
}
