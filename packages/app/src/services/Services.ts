import type { ComponentType } from 'react';
import type { PlanServiceFactory } from './PlanService';
import type { PushService } from './PushService';
import type { Transport } from './Transport';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state, and again on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LinkService {
  /** Calls `listener` for each deep link. The first listener also receives the link that launched the app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface WebViewProps {
  url: string;
  accessibilityLabel: string;
  /** A navigation to this address, with any query string, is not loaded but reported to `onRedirect`. */
  redirectUrl?: string;
  onRedirect?: (url: string) => void;
  onLoadEnd?: () => void;
  onError?: () => void;
}

/** Values are `YYYY-MM-DD` in date mode and `HH:mm` in time mode. They have no time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: string;
  maxValue?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the platform. An entry point hands an implementation to `<App>`. */
export interface Services {
  transport: Transport;
  /** The platform keystore, for tokens. Cleared at sign-out. */
  secureStore: KeyValueStore;
  /** Unencrypted storage, for cached data and preferences. Cleared at sign-out. */
  storage: KeyValueStore;
  network: NetworkService;
  links: LinkService;
  push: PushService;
  crashReporter: CrashReporter;
  createPlanService: PlanServiceFactory;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
  WebView: ComponentType<WebViewProps>;
  /** A modal picker that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
