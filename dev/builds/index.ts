export { APP_SOURCE, BUILDS, DEVICE_TWINS, twinning } from './app-sources';
export { buildConsole } from './console';
export { buildPreview } from './preview';
export { buildIfChanged } from './reuse';
