import { device, onDeviceChange } from './device';

interface Connectivity {
  type: 'wifi' | 'none';
  isConnected: boolean;
  isInternetReachable: boolean;
}

function connectivity(): Connectivity {
  const { online, isNetworkValidated } = device.getState();
  return {
    type: online ? 'wifi' : 'none',
    isConnected: online,
    isInternetReachable: online && isNetworkValidated,
  };
}

function addEventListener(listener: (state: Connectivity) => void): () => void {
  listener(connectivity());
  return onDeviceChange('online', () => listener(connectivity()));
}

function configure(): void {}

async function refresh(): Promise<Connectivity> {
  return connectivity();
}

export default { addEventListener, configure, refresh };
