import type { ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';
import { device } from './device';

const ACCEPTED = { photo: 'image/*,.heic', video: 'video/*', mixed: 'image/*,.heic,video/*' };

export async function launchImageLibrary({
  mediaType,
  selectionLimit = 1,
}: ImageLibraryOptions): Promise<ImagePickerResponse> {
  const files = await device.getState().chooseFiles(ACCEPTED[mediaType], selectionLimit !== 1);
  if (files.length === 0) return { didCancel: true };
  return {
    assets: files
      .slice(0, selectionLimit || undefined)
      .map(({ name, size, ...facts }) => ({ ...facts, fileName: name, fileSize: size })),
  };
}

export { launchImageLibrary as launchCamera };
