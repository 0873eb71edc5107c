// Importing this file replaces every library that needs native code, and nothing else.

jest.mock('@react-native-async-storage/async-storage', () => {
  const storage =
    require('../fakes/core/FakeStateStorage').createFakeStateStorage();
  return {createAsyncStorage: () => storage};
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () =>
  require('../fakes/libraries/documentPicker'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock(
  '@trimheight/audio-route',
  () => require('../fakes/libraries/audioRoute').audioRouteModule,
);
jest.mock('@trimheight/billing', () => require('../fakes/libraries/billing'));
// The test runs as iOS, where this module is absent.
jest.mock('@trimheight/drive-auth', () => null);
jest.mock('@trimheight/icloud', () => require('../fakes/libraries/icloud'));
jest.mock('@trimheight/room-scan', () =>
  require('../fakes/libraries/roomScan'),
);
jest.mock('@trimheight/show-network', () =>
  require('../fakes/libraries/showNetwork'),
);
jest.mock(
  '@trimheight/speech',
  () => require('../fakes/libraries/speech').speechModule,
);
jest.mock('react-native-audio-api', () =>
  require('../fakes/libraries/audioApi'),
);
jest.mock('react-native-blob-util', () =>
  require('../fakes/libraries/blobUtil'),
);
jest.mock('react-native-create-thumbnail', () =>
  require('../fakes/libraries/createThumbnail'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () =>
  require('../fakes/libraries/imagePicker'),
);
jest.mock('react-native-keychain', () =>
  require('../fakes/libraries/keychain'),
);
jest.mock('react-native-nitro-image', () =>
  require('../fakes/libraries/nitroImage'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => require('../fakes/libraries/share'));
jest.mock('react-native-udp', () => require('../fakes/libraries/udp'));
jest.mock('react-native-vision-camera', () =>
  require('../fakes/libraries/visionCamera'),
);
jest.mock('react-native-webview', () => require('../fakes/libraries/webView'));

export {};
