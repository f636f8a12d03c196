import { device } from './device';
import { fileAt } from './runtime';

export const Paths = { document: 'file:///documents' };

export class File {
  private readonly path: string;

  constructor(...parts: string[]) {
    this.path = parts.join('/');
  }

  get exists(): boolean {
    return this.path in device.getState().documents;
  }

  get uri(): string {
    return device.getState().documents[this.path]?.uri ?? this.path;
  }

  async copy({ path }: File): Promise<void> {
    // An address of its own, at which a browser can still draw it.
    const copy = { uri: `${this.path}#copy`, contents: fileAt(this.path) };
    device.setState(({ documents }) => ({ documents: { ...documents, [path]: copy } }));
  }

  delete(): void {
    const { [this.path]: deleted, ...documents } = device.getState().documents;
    if (!deleted) throw new Error(`The phone has no file at ${this.path}`);
    device.setState({ documents });
  }
}
