import { preparePhoto } from './photos';
import { answerServer } from './worker-process';

await answerServer(preparePhoto);
