import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect } from 'vitest';
import packageJson from '../../../package.json' with { type: 'json' };
import { ROOT_DIRECTORY } from '../../support/paths';
import { waitUntilPassing } from '../../sync/test-device';

/** One production server, which a test can stop and start again on the same port. */
export class ProductionProcess {
  logEntries = [];

  constructor(environment) {
    this.environment = environment;
  }

  /** Resolves when the server is ready. A write past `maxFileKibibytes` fails, as on a full disk. */
  async start({ maxFileKibibytes = 'unlimited' } = {}) {
    const startCommand = packageJson.scripts.start.replace(/^node/, '"$0"');
    const command = `ulimit -f ${maxFileKibibytes} && exec ${startCommand}`;
    this.childProcess = spawn('bash', ['-c', command, process.execPath], {
      cwd: ROOT_DIRECTORY,
      env: { PATH: process.env.PATH, ...this.environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.exitCode = once(this.childProcess, 'close').then(([exitCode]) => exitCode);
    await new Promise((resolve, reject) => {
      createInterface(this.childProcess.stdout).on('line', (line) => {
        // SIGKILL can cut the last line short.
        if (!/"msg":".*"}$/.test(line)) return;
        const logEntry = JSON.parse(line);
        this.logEntries.push(logEntry);
        if (logEntry.msg.startsWith('Server listening')) resolve();
      });
      this.exitCode.then((exitCode) =>
        reject(new Error(`the server exited with code ${exitCode} before listening`)),
      );
    });
    const readinessUrl = `http://127.0.0.1:${this.environment.PORT}/api/ready`;
    await waitUntilPassing(async () => expect((await fetch(readinessUrl)).status).toBe(200));
  }

  /** Resolves with the exit code. */
  stop(signal) {
    this.childProcess?.kill(signal);
    return this.exitCode;
  }

  listErrorMessages() {
    return [...new Set(this.logEntries.flatMap(({ err: error }) => error?.message ?? []))];
  }
}
