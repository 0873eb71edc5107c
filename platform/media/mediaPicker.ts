import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {createTemporaryPath, getExtension} from '../../domain/files/paths';
import type {FileStore} from '../../services/FileStore';
import type {
  CapturedMedia,
  MediaPicker,
} from '../../services/media/MediaPicker';

// iOS converts HEIC to JPEG only when it re-encodes.
const ENCODING_OPTIONS = {
  quality: 0.9,
  maxWidth: 4096,
  maxHeight: 4096,
  assetRepresentationMode: 'compatible',
} as const;

export function createMediaPicker(fileStore: FileStore): MediaPicker {
  async function storeAsset(asset: Asset): Promise<CapturedMedia> {
    if (!asset.uri) {
      throw new Error(`The picked asset ${asset.fileName} has no uri`);
    }
    const path = createTemporaryPath(getExtension(asset.uri));
    await fileStore.moveExternalFile(asset.uri, path);
    return asset.type?.startsWith('video/')
      ? {kind: 'video', path, durationMs: (asset.duration ?? 0) * 1000}
      : {kind: 'photo', path};
  }

  function storeAssets(response: ImagePickerResponse) {
    if (response.errorCode) {
      throw new Error(response.errorMessage ?? response.errorCode);
    }
    return Promise.all((response.assets ?? []).map(storeAsset));
  }

  return {
    pickMedia: async () =>
      storeAssets(
        await launchImageLibrary({
          ...ENCODING_OPTIONS,
          mediaType: 'mixed',
          selectionLimit: 0,
        }),
      ),

    async pickPhoto(source) {
      const launchPicker =
        source === 'camera' ? launchCamera : launchImageLibrary;
      const [photo] = await storeAssets(
        await launchPicker({...ENCODING_OPTIONS, mediaType: 'photo'}),
      );
      return photo?.path ?? null;
    },
  };
}
