/** A browser refuses sound until the first tap. */
export const soundPermit: Promise<unknown> = new Promise(resolve =>
  window.addEventListener('click', resolve, { once: true, capture: true })
);
