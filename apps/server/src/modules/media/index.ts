export { MediaModule } from './media.module';
export { Media } from './media.service';
export { Upload } from './upload.entity';
export { attachmentOf, photoOf, videoOf, type PhotoFacts, type VideoFacts } from './views';
