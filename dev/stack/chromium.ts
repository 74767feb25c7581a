import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed browser, not Playwright's own, which may lack the H.264 that lessons use. */
export const chromiumLaunchOptions = () => {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  const executablePath = names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error(
      `Chromium was not found as ${names.join(', ')}. Install it, or set CHROMIUM_PATH.`
    );
    process.exit(1);
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
};
