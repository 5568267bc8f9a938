/**
 * Runs in the page, as React's DevTools hook. Logs each commit to `window.reactCommits` as the
 * labels of the controls in which a component rendered.
 */
export function recordRenders() {
  const PERFORMED_WORK_FLAG = 1;
  window.reactCommits = [];

  function collectLabels(parent, enclosingLabel, labels) {
    if (parent.child === parent.alternate?.child) return;
    for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
      const label = fiber.memoizedProps?.focusId ? fiber.memoizedProps.label : enclosingLabel;
      if (fiber.flags & PERFORMED_WORK_FLAG) labels.add(label);
      collectLabels(fiber, label, labels);
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(rendererId, root) {
      const labels = new Set();
      collectLabels(root.current, "outside any control", labels);
      window.reactCommits.push([...labels]);
    },
  };
}
