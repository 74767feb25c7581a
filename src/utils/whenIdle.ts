const LONGEST_WAIT_MS = 500;

/** Lets drawing and taps go first. Safari has no idle callback. */
export const whenIdle = (): Promise<unknown> =>
  new Promise(resolve => {
    if (typeof requestIdleCallback === 'undefined') setTimeout(resolve);
    else requestIdleCallback(resolve, { timeout: LONGEST_WAIT_MS });
  });
