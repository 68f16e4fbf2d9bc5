// Jest loads this before React, which then reports each commit as it does to React DevTools.

const PERFORMED_WORK_FLAG = 1;

let activeCounts: Record<string, number> | null = null;

function getComponentName({ type }) {
  const component = typeof type === 'function' ? type : type?.render;
  return component && (type.displayName || component.name || 'Anonymous');
}

function countRenderedFibers(fiber, counts: Record<string, number>) {
  const name = getComponentName(fiber);
  if (name && fiber.flags & PERFORMED_WORK_FLAG) counts[name] = (counts[name] ?? 0) + 1;
  // React reuses the children of a subtree in which nothing rendered.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) countRenderedFibers(child, counts);
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  renderers: new Map(),
  inject: () => 1,
  onCommitFiberRoot(_rendererId, root) {
    if (activeCounts) countRenderedFibers(root.current, activeCounts);
  },
};

/** How often each component, by name, rendered during `action`. */
export async function countRenders(action: () => unknown): Promise<Record<string, number>> {
  const counts = {};
  activeCounts = counts;
  try {
    await action();
  } finally {
    activeCounts = null;
  }
  return counts;
}
