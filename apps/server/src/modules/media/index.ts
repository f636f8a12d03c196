export { unrecordedFiles } from './files/file-keys';
export { MediaModule } from './media.module';
export { MediaService } from './media.service';
export { Upload } from './upload.entity';
export { attachmentOf, photoOf, videoOf, type PhotoFacts, type VideoFacts } from './media.views';
