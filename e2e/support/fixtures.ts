import { test as baseTest, expect } from '@playwright/test';
import { convertToMilliseconds } from '@potluck/dev-server/fakes/fake-clock';
import { SESSION_COOKIE_NAME } from '@potluck/server/infrastructure/http/credential-cookies';
import { connectToServer } from './remote-server';
import { startServerProcess } from './server-process';

export { expect };

const contextsWithFakeTimers = new WeakSet();

export const test = baseTest.extend({
  server: [
    async ({}, provideFixture) => {
      const serverProcess = await startServerProcess();
      const server = connectToServer(serverProcess);
      await provideFixture(server);
      await server.database.destroy();
      await serverProcess.stopServer();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provideFixture) => provideFixture(server.url),

  /**
   * `openPage(user, path, options)` opens `path` in a new browser profile, signed in as `user`
   * unless that is `null`. An uncaught exception in any of its pages fails the test.
   */
  async openPage({ browser, server }, provideFixture) {
    const contexts = [];
    const uncaughtErrors = [];
    await provideFixture(
      async (user, path = '/', { shouldControlTimers = false, ...contextOptions } = {}) => {
        const context = await browser.newContext(contextOptions);
        contexts.push(context);
        context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
        // React logs an error that the crash screen has caught.
        context.on('console', (message) => {
          if (message.type() === 'error' && /^\w*Error: /.test(message.text()))
            console.error(message.text());
        });
        if (shouldControlTimers || server.clock.offsetMs !== 0) {
          await context.clock.install({ time: server.clock.getNow() });
          contextsWithFakeTimers.add(context);
        }
        if (user) {
          await context.addCookies([
            {
              name: SESSION_COOKIE_NAME,
              value: user.token,
              url: server.url,
              httpOnly: true,
              sameSite: 'Lax',
            },
          ]);
        }
        const page = await context.newPage();
        await page.goto(path);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught exceptions in the browser').toEqual([]);
  },

  /** `advanceTime({ days, hours, minutes, seconds })` moves the server's and every browser's clock. */
  async advanceTime({ browser, server }, provideFixture) {
    await provideFixture(async (duration) => {
      const durationMs = convertToMilliseconds(duration);
      await server.setClockOffset(server.clock.offsetMs + durationMs);
      for (const context of browser.contexts()) {
        if (contextsWithFakeTimers.has(context)) await context.clock.fastForward(durationMs);
        else await context.clock.setSystemTime(server.clock.getNow());
      }
    });
    await server.setClockOffset(0);
  },
});
