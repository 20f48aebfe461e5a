import type { Unsubscribe } from './Services';

export type PushPermission = 'granted' | 'denied';

export interface PushMessage {
  title: string;
  body: string;
  /** The `niyam://` URL that the message opens. */
  link: string;
  /** The inbox entry. Undefined for a message that summarises several. */
  notificationId?: string;
}

/** Shows alerts through the operating system. There is no push vendor: messages arrive on the app's WebSocket. */
export interface PushService {
  /** Prompts the user, unless the operating system already has their answer. */
  requestPermission(): Promise<PushPermission>;
  /** Returns `denied` for a permission that has not been requested. */
  getPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Identifies this device in acknowledgements, until sign-out. It is not a secret. */
  getToken(): Promise<string>;
  /** Calls the `onMessage` listeners, and returns whether the operating system displayed `message`. */
  deliverMessage(message: PushMessage): Promise<boolean>;
  dismissMessages(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Calls `listener` for each pressed message. The first listener also receives the one that launched the app. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
  /** Keeps the process, and so the WebSocket, running in the background where the platform allows it. */
  setBackgroundEnabled(isEnabled: boolean): Promise<void>;
  isBackgroundEnabled(): boolean;
}
