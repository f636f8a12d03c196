import { load } from './load.mjs';

export default async function prepare() {
  const { default: prepareServer } = await load('../prepare-server.ts');
  const { buildApp } = await load('./build-app.ts');
  [globalThis.discardTemplate] = await Promise.all([prepareServer(), buildApp()]);
}
