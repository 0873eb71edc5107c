import {readAllText} from './project';

/** Text in the app's source, and the declarations that its use requires. */
const REQUIREMENTS: Record<string, string[]> = {
  'PERMISSIONS.IOS.CAMERA': ['NSCameraUsageDescription', 'Camera'],
  'PERMISSIONS.IOS.MICROPHONE': ['NSMicrophoneUsageDescription', 'Microphone'],
  'PERMISSIONS.IOS.SPEECH_RECOGNITION': [
    'NSSpeechRecognitionUsageDescription',
    'SpeechRecognition',
  ],
  'PERMISSIONS.ANDROID.CAMERA': ['android.permission.CAMERA'],
  'PERMISSIONS.ANDROID.RECORD_AUDIO': ['android.permission.RECORD_AUDIO'],
  '@react-native-community/netinfo': [
    'android.permission.ACCESS_NETWORK_STATE',
  ],
  // It links the location API, so App Store Connect requires a purpose string.
  'react-native-device-info': ['NSLocationWhenInUseUsageDescription'],
  'react-native-haptic-feedback': ['android.permission.VIBRATE'],
  'react-native-image-picker': ['NSPhotoLibraryUsageDescription'],
  'react-native-share': ['NSPhotoLibraryAddUsageDescription'],
  'react-native-udp': [
    'NSLocalNetworkUsageDescription',
    'com.apple.developer.networking.multicast',
    'android.permission.INTERNET',
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  ],
  forUbiquityContainerIdentifier: [
    'com.apple.developer.ubiquity-container-identifiers',
  ],
  getFreeDiskStorage: ['NSPrivacyAccessedAPICategoryDiskSpace'],
  'android.speech.SpeechRecognizer': ['android.speech.RecognitionService'],
};

/** Each permission that the source uses is declared in a manifest, a property list or the Podfile. */
export function checkPermissions(): string[] {
  const source = readAllText(
    ['platform', 'modules'],
    /(?<!\.test)\.(kt|mm|swift|tsx?)$/,
  );
  const declarations = readAllText(
    ['android', 'ios', 'modules'],
    /(AndroidManifest\.xml|Info\.plist|\.entitlements|\.xcprivacy|Podfile)$/,
  );
  const declaredNames = new Set(declarations.match(/[\w.-]+/g));

  const unlistedUses = (source.match(/PERMISSIONS\.\w+\.\w+/g) ?? []).filter(
    use => !(use in REQUIREMENTS),
  );
  return [
    ...unlistedUses.map(use => `${use} has no entry in REQUIREMENTS`),
    ...Object.entries(REQUIREMENTS)
      .filter(([use]) => source.includes(use))
      .flatMap(([use, names]) =>
        names
          .filter(name => !declaredNames.has(name))
          .map(name => `${use} requires ${name}`),
      ),
  ];
}
