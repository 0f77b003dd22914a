import type { Push } from './push-gateway';

/** `askable` can still be settled by a prompt; `denied` only in the system's settings. */
export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

/** The notifications of the phone or of the browser. */
export interface Notifier {
  /** `channelName` is what Android lists in the app's notification settings. */
  prepare(channelName: string): Promise<void>;
  readPermission(): Promise<Permission>;
  requestPermission(): Promise<void>;
  /** Absent in a browser, where no page may open the settings. */
  openSettings?: () => Promise<void>;
  show(push: Push): Promise<void>;
  /** Takes back the notifications of every conversation that `isStale` picks. */
  dismiss(isStale: (conversationId: string) => boolean): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that stops listening. */
  onTap(handler: (conversationId: string) => void): () => void;
  /** On the app's icon and, in a browser, in the tab's title. */
  showUnreadCount(count: number): Promise<void>;
}
