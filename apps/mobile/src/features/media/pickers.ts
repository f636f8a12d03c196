import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { confirm, toast } from '@/components';
import { openPhoneSettings } from '@/services';
import type { PickedFile } from '@/services/api/endpoints/media';

// Each picker resolves to no files if the person backs out, or once it has said what went wrong.

type Source = 'camera' | 'library';

/** The largest size that the server keeps, so nothing more is worth sending. */
const LONGEST_SIDE_PX = 2400;
const PHOTO = {
  mediaType: 'photo',
  maxWidth: LONGEST_SIDE_PX,
  maxHeight: LONGEST_SIDE_PX,
  quality: 0.9,
} as const;
const NOT_OPENED = "That file didn't open. Try another.";

// The picker's next quality down is about 480 × 360 on iOS, and less on Android. At full quality
// the full length is over the size limit, so the recording is shorter instead.
export const RECORDING = {
  videoQuality: 'high',
  durationLimit: Platform.OS === 'ios' ? 50 : 40,
} as const;

async function explainRefusal(thing: 'camera' | 'microphone' | 'photos'): Promise<void> {
  const wantsSettings = await confirm({
    title: `Tendnest can't use your ${thing}`,
    message: `Allow access to your ${thing} in the phone's settings, then try again.`,
    confirmLabel: 'Open settings',
  });
  if (wantsSettings) await openPhoneSettings();
}

/** Without access, iOS records a black picture or no sound. Android's camera app has its own. */
async function mayRecord(kind: 'photo' | 'video'): Promise<boolean> {
  if (Platform.OS === 'android') return true;
  const mayUse = async (thing: 'camera' | 'microphone'): Promise<boolean> => {
    const status = await request(PERMISSIONS.IOS[thing === 'camera' ? 'CAMERA' : 'MICROPHONE']);
    if (status === 'blocked') await explainRefusal(thing);
    return status !== 'blocked';
  };
  return (await mayUse('camera')) && (kind === 'photo' || mayUse('microphone'));
}

async function pickFrom(
  source: Source,
  options: CameraOptions & ImageLibraryOptions & { mediaType: 'photo' | 'video' }
): Promise<PickedFile[]> {
  const kind = options.mediaType;
  if (source === 'camera' && !(await mayRecord(kind))) return [];
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets = [], errorCode } = await launch(options);
  if (errorCode === 'permission') await explainRefusal(source === 'camera' ? 'camera' : 'photos');
  if (errorCode === 'camera_unavailable') toast.error("This phone's camera isn't available.");
  if (errorCode === 'others') toast.error(NOT_OPENED);
  return assets.flatMap(({ uri, fileName = kind, fileSize = 0, duration = 0 }) =>
    uri ? { kind, uri, name: fileName, bytes: fileSize, seconds: duration } : []
  );
}

export function pickSelfie(): Promise<PickedFile[]> {
  return pickFrom('camera', { ...PHOTO, cameraType: 'front' });
}

export async function pickPhotos(source: Source, most = 1): Promise<PickedFile[]> {
  const photos = await pickFrom(source, { ...PHOTO, selectionLimit: most });
  // Before Android 13 the picker ignores the limit.
  if (photos.length > most) toast.info(`There was room for only ${most} of those photos.`);
  return photos.slice(0, most);
}

export function pickVideo(source: Source): Promise<PickedFile[]> {
  return pickFrom(source, {
    mediaType: 'video',
    cameraType: 'front',
    ...RECORDING,
  });
}

/** A PDF or a picture from the phone's files. */
export async function pickDocument(): Promise<PickedFile[]> {
  try {
    const [{ uri, name, size, type }] = await pick({ type: [types.pdf, types.images] });
    const kind = type?.startsWith('image/') ? 'photo' : 'document';
    // For a file in the cloud, Android gives a stream of unknown length, which an upload cuts short.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: kind }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    return [{ kind, uri: copy.localUri, name: name ?? kind, bytes: size ?? 0, seconds: 0 }];
  } catch (error) {
    const backedOut = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    if (!backedOut) toast.error(NOT_OPENED);
    return [];
  }
}
