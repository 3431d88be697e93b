import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_VIEWPORT = { width: 393, height: 852 };

function findChromiumPath() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name))
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable`
    );
  }
  return executablePath;
}

/** Starts headless Chromium. Playwright's default arguments already disable its background networking. */
export function launchChromium() {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
