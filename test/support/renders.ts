/** Runs in the page before React loads, and listens as React's developer tools do. */
function listen() {
  const RENDERED = 1;
  function count(fiber) {
    if (fiber.flags & RENDERED) globalThis.renders.push(fiber.type?.name);
    // A part of the tree that React skipped keeps the very same children.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) count(child);
  }
  globalThis.renders = [];
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => count(root.current),
  };
}

/** A window's `prepare`, which `rendersDuring` needs. */
export const countRenders = (page) => page.addInitScript(listen);

/** Gives a function that tells how often a component rendered during `act`. */
export async function rendersDuring(phone, act) {
  const take = () =>
    phone.settle().then(() => phone.page.evaluate(() => globalThis.renders.splice(0)));
  await take();
  await act();
  const names = await take();
  return (component) => names.filter((name) => name === component).length;
}
