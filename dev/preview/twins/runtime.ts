import { device, onDeviceChange } from './device';

const filesByUri = new Map<string, Blob>();

/** Puts a file on the phone, where an upload finds it by its address. */
export function storeFile(uri: string, contents: Blob): void {
  filesByUri.set(uri, contents);
}

export function fileAt(uri: string): Blob {
  const kept = Object.values(device.getState().documents).find((file) => file.uri === uri);
  const contents = kept?.contents ?? filesByUri.get(uri);
  if (!contents) throw new Error(`The phone has no file at ${uri}`);
  return contents;
}

declare global {
  interface FormData {
    append(field: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** React Native's FormData takes `{uri, name, type}` where the web's takes a Blob. */
function acceptFileParts(): void {
  globalThis.FormData = class extends FormData {
    override append(field: string, part: string | Blob | Record<string, string>): void {
      if (typeof part === 'string' || !('uri' in part)) return super.append(field, part as Blob);
      const contents = fileAt(part.uri);
      super.append(field, contents.slice(0, contents.size, part.type), part.name);
    }
  };
}

function dropTrafficWhileOffline(): void {
  globalThis.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (device.getState().online) super.send(body);
      else setTimeout(() => this.dispatchEvent(new Event('error')));
    }
  };
  globalThis.WebSocket = class extends WebSocket {
    constructor(url: string | URL) {
      super(url);
      const unwatch = onDeviceChange('online', () => this.close());
      this.addEventListener('close', unwatch);
      if (!device.getState().online) queueMicrotask(() => this.close());
    }
  };
}

function shiftClock(offsetMs: () => number): void {
  const realNow = Date.now;
  const now = (): number => realNow() + offsetMs();
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, parts, subclass) =>
      Reflect.construct(RealDate, parts.length > 0 ? parts : [now()], subclass),
    get: (RealDate, property) => (property === 'now' ? now : Reflect.get(RealDate, property)),
  });
}

/** Makes the globals behave as on the twinned phone. Call it before the app loads. */
export function installRuntime(clockOffsetMs: () => number): void {
  acceptFileParts();
  dropTrafficWhileOffline();
  shiftClock(clockOffsetMs);
}
