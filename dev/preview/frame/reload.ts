import { PREVIEW_PATH } from '../protocol';

/** It names its scripts by their content, so it changes with every build. */
async function phonePage(): Promise<string | undefined> {
  const response = await fetch(`${PREVIEW_PATH}phone/`).catch(() => undefined);
  return response?.ok ? response.text() : undefined;
}

export async function reloadAfterEachBuild(): Promise<void> {
  const shown = await phonePage();
  setInterval(async () => {
    if (((await phonePage()) ?? shown) !== shown) location.reload();
  }, 1000);
}
