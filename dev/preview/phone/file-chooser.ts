import type { DeviceFile } from '../twins/device';
import { storeFile } from '../twins/runtime';

type Measures = Pick<DeviceFile, 'width' | 'height' | 'duration'>;

/** A format that the browser cannot read gives no measures, as a phone's picker may too. */
function measure(file: File, uri: string): Promise<Measures> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () =>
      resolve({ width: video.videoWidth, height: video.videoHeight, duration: video.duration });
    const image = new Image();
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    const reader = file.type.startsWith('video/') ? video : image;
    reader.onerror = () => resolve({});
    reader.src = uri;
  });
}

async function describe(file: File): Promise<DeviceFile> {
  const uri = URL.createObjectURL(file);
  storeFile(uri, file);
  return { uri, name: file.name, type: file.type, size: file.size, ...(await measure(file, uri)) };
}

export function chooseFiles(accept: string, multiple: boolean): Promise<DeviceFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Promise.all(Array.from(input.files ?? [], describe)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}
