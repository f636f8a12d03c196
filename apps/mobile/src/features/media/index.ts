export { PhotoPager } from './components/PhotoPager';
export { PhotoViewer } from './components/PhotoViewer';
export { UploadStatus } from './components/UploadStatus';
export { VideoPlayer, type Playable } from './components/VideoPlayer';
export { useUploads, type Uploads } from './hooks/useUploads';
export { pickDocument, pickPhotos, pickSelfie, pickVideo, RECORDING } from './pickers';
