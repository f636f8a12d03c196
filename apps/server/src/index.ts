export { createServer, listen, type ServerParts, type TendnestServer } from './server';
