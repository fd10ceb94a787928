import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

// Workspace packages are TypeScript source, and Node cannot resolve dayjs's plugin paths.
// Kysely and libphonenumber-js have hundreds of modules, which cost memory and start-up time.
const BUNDLED_PACKAGE_PATTERN = /^(@potluck\/|dayjs$|kysely$|libphonenumber-js$)/;

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/**/*-cli.ts', 'src/**/*-worker.js'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter(
    (name) => !BUNDLED_PACKAGE_PATTERN.test(name),
  ),
  logLevel: 'info',
});
