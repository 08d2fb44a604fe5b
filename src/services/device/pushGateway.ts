export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export type NotificationChannel = 'zoneAlerts' | 'reminders';

export interface NotificationOptions {
  /** The app route that a tap opens. */
  url?: string;
  /** Defaults to 'zoneAlerts'. */
  channel?: NotificationChannel;
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  url: string;
  deliverAt: number;
}

/** Local notifications only: the app has no push vendor. */
export interface PushGateway {
  /** Resolves to 'denied' also when the user has turned off `channel` alone, as Android allows. */
  getPermission(channel?: NotificationChannel): Promise<NotificationPermission>;
  /** Asks for the permission if the system still allows it. */
  register(): Promise<NotificationPermission>;
  /** Calls `handler` for each tap, including the one that launched the app. Returns the unsubscribe function. */
  onReceive(handler: (notification: { url: string | null }) => void): () => void;
  showLocal(title: string, body: string, options?: NotificationOptions): Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
}
