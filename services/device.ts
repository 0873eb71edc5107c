import type {Observable} from '../domain/events/Observable';
import type {NamedFile} from './FileStore';

export interface Clock {
  /** Unix milliseconds. */
  getTimeMs(): number;
  /** Milliseconds from an arbitrary origin. It never runs backwards. */
  getMonotonicTimeMs(): number;
}

export interface Lifecycle {
  /** False only in the background. A system alert over the app keeps it true on iOS. */
  isForeground: Observable<boolean>;
}

export interface DeviceInfo {
  getDeviceName(): string;
  getAppVersion(): string;
}

export type HapticKind = 'tick' | 'success' | 'warning';

export interface Haptics {
  play(kind: HapticKind): void;
}

export interface WakeLock {
  /** Keeps the screen on until every returned release function has been called. */
  acquire(): () => void;
  /** True while a live tool, such as the console or timecode, is on screen. */
  isHeld: Observable<boolean>;
}

export interface Links {
  /** Rejects any url whose scheme is not http or https. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openNetworkSettings(): Promise<void>;
}

/** The platform keychain. Its values never leave the device. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface FilePicker {
  /** Copies the chosen files to the temporary directory. Empty when canceled. */
  pickFiles(options: {allowMultiple: boolean}): Promise<NamedFile[]>;
}

export interface Sharing {
  /** Opens the system share sheet. Resolves false when the user cancels. */
  shareFile(file: NamedFile, mimeType: string): Promise<boolean>;
}
