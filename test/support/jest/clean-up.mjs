export default async function cleanUp() {
  await globalThis.discardTemplate?.();
}
