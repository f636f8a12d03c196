import { device } from './device';

export async function activateKeepAwakeAsync(tag: string): Promise<void> {
  device.setState(({ keptAwakeBy }) => ({ keptAwakeBy: [...keptAwakeBy, tag] }));
}

export async function deactivateKeepAwake(tag: string): Promise<void> {
  device.setState(({ keptAwakeBy }) => ({
    keptAwakeBy: keptAwakeBy.filter((other) => other !== tag),
  }));
}
