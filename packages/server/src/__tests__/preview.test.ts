// The phone app's browser preview in Chromium, against a test server.

import { fileURLToPath } from 'node:url';
import { createLogger, createServer as createViteServer } from 'vite';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { launchChromium, PHONE_VIEWPORT } from '../../test/chromium';
import { createPosition, createTestBike } from '../../test/factories';
import { startTestServer } from '../../test/testServer';

// Vite bundles the app's dependencies during the first page load.
const TIMEOUT_MS = 180_000;

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Returns the URL of a preview whose API is `server`. */
async function startPreview(server, customLogger) {
  vi.stubEnv('PORT', String(server.listeners.httpPort));
  vi.stubEnv('NODE_ENV', 'development');
  const viteServer = await createViteServer({
    configFile: resolvePath('../../../mobile/dev/preview/vite.config.mts'),
    // A preview that is already running uses the default directory.
    cacheDir: resolvePath('../../node_modules/.vite-preview-test'),
    logLevel: 'error',
    customLogger,
    server: { host: '127.0.0.1', port: 0, watch: null },
  });
  onTestFinished(() => viteServer.close());
  await viteServer.listen();
  return viteServer.resolvedUrls.local[0];
}

describe('the preview', () => {
  it('shows the marker after signing in', { timeout: TIMEOUT_MS }, async () => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const { owner, tracker } = await createTestBike(server);
    await tracker.sendPositions(createPosition(server.clock.getTimestamp()));
    const viteLogger = createLogger('error');
    const previewUrl = await startPreview(server, viteLogger);
    const browser = await launchChromium();
    onTestFinished(() => {
      // Closing the browser can reset the push socket, which Vite's proxy logs as an error.
      viteLogger.error = () => {};
      return browser.close();
    });
    const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
    page.setDefaultTimeout(TIMEOUT_MS / 2);
    await page.goto(previewUrl);

    await page.getByLabel('Email', { exact: true }).fill(owner.email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByText('Check your email').waitFor();
    const [message] = server.smtpServer.listMessages(owner.email);
    await page
      .getByLabel('8-digit code')
      .fill(/\d{8}/.exec(message.subject)[0]);

    await expect
      .poll(() => page.getByLabel(/^Blue bike on the map/).isVisible())
      .toBe(true);
  });
});
