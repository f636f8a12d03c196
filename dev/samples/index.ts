export { samplePdf } from './pdf';
export { samplePhoto } from './photo';
export { sampleVideo } from './video';
