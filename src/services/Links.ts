import type {Unsubscribe} from './Unsubscribe';

export const LINK_PREFIX = 'dawnleaf://';
export const TODAY_URL = `${LINK_PREFIX}today`;

/** Incoming and outgoing URLs. A tap on a reminder or a push arrives as `TODAY_URL`. */
export interface Links {
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}
