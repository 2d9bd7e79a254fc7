import type { LaunchOptions } from '@playwright/test';
import { sync as which } from 'which';

// The headless shell opens a page for half the processor time.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const given = process.env.CHROMIUM_PATH;
  const found = (given ? [given] : NAMES)
    .map((name) => which(name, { nothrow: true }))
    .find(Boolean);
  if (found) return found;
  throw new Error(
    given
      ? `CHROMIUM_PATH is ${given}, where there is no program.`
      : `Chromium is needed. Put one of ${NAMES.join(', ')} on PATH, or set CHROMIUM_PATH.`,
  );
}

/** The installed Chromium, drawing maps without a GPU and calling no host of its own accord. */
export function chromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-angle=swiftshader-webgl',
      '--enable-unsafe-swiftshader',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
