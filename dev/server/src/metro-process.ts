import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { StartupError } from '@potluck/server/infrastructure/config/startup-error';

const DEV_APP_URL = new URL('../../app/', import.meta.url);
const POLL_INTERVAL_MS = 200;

/** Runs `expo start` for `dev/app` until this process exits. */
export function startMetro({ metroPort, serverPort }: { metroPort: number; serverPort: number }) {
  const expoCliPath = createRequire(DEV_APP_URL).resolve('expo/bin/cli');
  const metroProcess = spawn(
    process.execPath,
    [expoCliPath, 'start', '--go', '--port', String(metroPort)],
    {
      cwd: fileURLToPath(DEV_APP_URL),
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // With one bundle, a screen opens at once on its first visit, and offline.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort),
        ...process.env,
      },
    },
  );
  process.on('exit', () => metroProcess.kill());
  createInterface(metroProcess.stdout).on('line', (line) => {
    // At Metro's own address the browser build has no API, so that address is not advertised.
    if (!line.includes(`:${metroPort}`)) console.log(line);
  });

  async function fetchText(urlPath: string): Promise<string> {
    return (await fetch(`http://127.0.0.1:${metroPort}${urlPath}`)).text();
  }

  return {
    async waitUntilListening(): Promise<void> {
      while (!(await fetchText('/status').catch(() => null))) {
        const exitReason = metroProcess.exitCode ?? metroProcess.signalCode;
        if (exitReason !== null)
          throw new StartupError(`Metro exited with ${exitReason} before listening`);
        await waitForTimeout(POLL_INTERVAL_MS);
      }
    },
    /** Metro builds on request, and prints its own errors. */
    async buildWebBundle(): Promise<void> {
      const bundlePath = /<script src="([^"]+)"/.exec(await fetchText('/'))?.[1];
      if (bundlePath) await fetchText(bundlePath).catch(() => null);
    },
  };
}
