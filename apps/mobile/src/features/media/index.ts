export { PhotoPager } from './components/PhotoPager';
export { PhotoViewer } from './components/PhotoViewer';
export { UploadStatus } from './components/UploadStatus';
export { VideoPlayer, type Playable } from './components/VideoPlayer';
export { useUploads, type Uploads } from './hooks/useUploads';
export { pickDocument, pickPhotos, pickVideo, RECORDING } from './pickers';
