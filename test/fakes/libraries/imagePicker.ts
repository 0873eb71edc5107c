import type {ImagePickerResponse} from 'react-native-image-picker';

// Replaces react-native-image-picker. A cancellation and a failure both resolve.

const cancelPicker = async (
  _options: object,
): Promise<ImagePickerResponse> => ({didCancel: true});

export const launchCamera = jest.fn(cancelPicker);
export const launchImageLibrary = jest.fn(cancelPicker);
