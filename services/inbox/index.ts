import type {Unsubscribe} from '../../domain/events/Observable';

export interface IncomingFile {
  name: string;
  /** In the temporary directory. Null when the other app's file could not be copied. */
  path: string | null;
}

/** Files that other apps have opened in this one or shared with it. */
export interface Inbox {
  /** Removes and returns one file. Resolves null when the inbox is empty. */
  takeFile(): Promise<IncomingFile | null>;
  onArrival(listener: () => void): Unsubscribe;
}

export interface InboxServices {
  inbox: Inbox;
}
