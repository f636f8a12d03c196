import { device, type DeviceFile } from './device';

/** Every document lies in the cloud, where an upload cannot read it. */
const CLOUD = 'content://cloud/';

export const types = { allFiles: '*/*', images: 'image/*', pdf: 'application/pdf' };
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export function isErrorWithCode(error: unknown): boolean {
  return error instanceof Error && 'code' in error;
}

export async function pick({
  type = types.allFiles as string | string[],
  allowMultiSelection = false,
} = {}): Promise<(DeviceFile & { hasRequestedType: boolean })[]> {
  const files = await device.getState().chooseFiles(String(type), allowMultiSelection);
  if (files.length > 0)
    return files.map((file) => ({ ...file, uri: CLOUD + file.uri, hasRequestedType: true }));
  throw Object.assign(new Error('user canceled the document picker'), {
    code: errorCodes.OPERATION_CANCELED,
  });
}

export async function keepLocalCopy({
  files,
}: {
  files: { uri: string }[];
}): Promise<{ status: 'success'; localUri: string }[]> {
  return files.map(({ uri }) => ({ status: 'success', localUri: uri.slice(CLOUD.length) }));
}
