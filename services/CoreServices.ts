import type {
  Clock,
  DeviceInfo,
  FilePicker,
  Haptics,
  Lifecycle,
  Links,
  SecretStore,
  Sharing,
  WakeLock,
} from './device';
import type {FileStore} from './FileStore';
import type {Navigator} from './Navigator';
import type {Permissions} from './Permissions';
import type {StateStorage} from './StateStorage';

/** The services that the feature services are built on. */
export interface CoreServices {
  clock: Clock;
  deviceInfo: DeviceInfo;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  lifecycle: Lifecycle;
  links: Links;
  navigator: Navigator;
  permissions: Permissions;
  secretStore: SecretStore;
  sharing: Sharing;
  stateStorage: StateStorage;
  wakeLock: WakeLock;
}
