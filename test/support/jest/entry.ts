import './power-on';

export { App } from '@/App';
export { device } from '../../../dev/preview/twins/device';
export { goTo } from '../../../dev/preview/twins/navigation';
export { storeFile } from '../../../dev/preview/twins/runtime';
