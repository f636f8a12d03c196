import { buildConsole, buildPreview } from '@tendnest/dev/builds';

/** Builds once, before test files that run side by side could each start to. */
export default async function prepareBrowser() {
  await Promise.all([buildPreview(), buildConsole()]);
}
