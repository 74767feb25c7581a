/**
 * Runs in the page. Lists controls under 48 points, text that its frame cuts off, and text or
 * controls that overlap. What has merely scrolled out of view is no fault.
 */
export const findLayoutFaults = () => {
  const SLACK = 1.5;
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = [...root.querySelectorAll('*')].filter(
    element =>
      element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]')
  );
  const nameOf = element =>
    element.dataset.testid ?? element.ariaLabel ?? element.textContent.slice(0, 30);
  const controls = shown.filter(element =>
    element.matches('[role=button],[role=radio],[role=switch],[role=slider],input,select')
  );
  const texts = shown.filter(
    element => element.firstChild?.nodeType === Node.TEXT_NODE && element.tagName !== 'OPTION'
  );
  const faults = [];

  const visibleBoxOf = element => {
    let { left, right, top, bottom } = element.getBoundingClientRect();
    for (let frame = element.parentElement; frame && top < bottom; frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame);
      if (overflowX === 'visible') continue;
      const edge = frame.getBoundingClientRect();
      const scrolls = overflowY !== 'hidden';
      const isCutAtSide = left < edge.left - SLACK || right > edge.right + SLACK;
      const isCutAtEnd = !scrolls && (top < edge.top - SLACK || bottom > edge.bottom + SLACK);
      if (isCutAtSide || isCutAtEnd) faults.push(`clipped: ${nameOf(element)}`);
      if (scrolls && edge.height < 150) faults.push(`no room to scroll: ${nameOf(element)}`);
      [top, bottom] = [Math.max(top, edge.top), Math.min(bottom, edge.bottom)];
    }
    return { element, left, right, top, bottom };
  };

  for (const control of controls) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48)
      faults.push(`too small: ${nameOf(control)}`);
  }
  for (const text of texts) {
    const hidesLines =
      getComputedStyle(text).overflowY !== 'visible' &&
      text.scrollHeight > text.clientHeight + SLACK;
    if (hidesLines || text.scrollWidth > text.clientWidth + SLACK)
      faults.push(`cut short: ${nameOf(text)}`);
  }

  const boxes = [...new Set([...controls, ...texts])].map(visibleBoxOf);
  for (const [index, a] of boxes.entries()) {
    for (const b of boxes.slice(index + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      const isNested = a.element.contains(b.element) || b.element.contains(a.element);
      if (across > SLACK && down > SLACK && !isNested)
        faults.push(`overlap: ${nameOf(a.element)}, ${nameOf(b.element)}`);
    }
  }
  return [...new Set(faults)];
};
