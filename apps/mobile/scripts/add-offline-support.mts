import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DARK_COLORS, LIGHT_COLORS } from '@potluck/theme/tokens';
import { generateSW } from 'workbox-build';

const PUBLIC_DIRECTORY = new URL('../public', import.meta.url);

/** Navigations that the server answers itself: the API, its pages, and any file. */
const SERVER_PATH_PATTERNS = [/^\/(api|i|j|privacy|covers|posters|dev)([/?]|$)/, /^[^?]*\./];

const WEB_APP_MANIFEST = {
  id: '/',
  name: 'Potluck',
  short_name: 'Potluck',
  start_url: '/',
  display: 'standalone',
  background_color: LIGHT_COLORS.background,
  theme_color: LIGHT_COLORS.background,
  icons: [
    { src: '/icons/icon-192.png', sizes: '192x192', type: 'image/png' },
    { src: '/icons/icon-512.png', sizes: '512x512', type: 'image/png' },
    {
      src: '/icons/icon-maskable-512.png',
      sizes: '512x512',
      type: 'image/png',
      purpose: 'maskable',
    },
  ],
};

const HEAD_ELEMENTS = `
<link rel="manifest" href="/manifest.webmanifest">
<link rel="apple-touch-icon" href="/icons/apple-touch-icon.png">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" media="(prefers-color-scheme: light)" content="${LIGHT_COLORS.background}">
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${DARK_COLORS.background}">
<style>
html { background: ${LIGHT_COLORS.background} }
@media (prefers-color-scheme: dark) { html { background: ${DARK_COLORS.background} } }
</style>
`;

// Last among the deferred scripts, so that precaching does not compete with the first screen.
const REGISTRATION_SCRIPT = '<script src="/register-service-worker.js" defer></script>\n';

/** Makes the export in `outputDirectory` installable and able to open without a connection. */
export async function addOfflineSupport(outputDirectory: string): Promise<void> {
  // Expo copies only the exported project's own public directory, and `dev/app` has none.
  await cp(PUBLIC_DIRECTORY, outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'manifest.webmanifest'),
    JSON.stringify(WEB_APP_MANIFEST),
  );

  const documentPath = path.join(outputDirectory, 'index.html');
  const documentHtml = (await readFile(documentPath, 'utf8'))
    .replace('</head>', `${HEAD_ELEMENTS}</head>`)
    .replace('</body>', `${REGISTRATION_SCRIPT}</body>`);
  await writeFile(documentPath, documentHtml);

  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,ico,webmanifest}'],
    // The default excludes `node_modules`, under which Expo exports the font.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: SERVER_PATH_PATTERNS,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(outputDirectory, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(`Workbox reported: ${warnings.join('; ')}`);
}
