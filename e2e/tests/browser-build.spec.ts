import { signInUser } from '@potluck/server/testing/test-data';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

const DEFERRED_CHUNK_PATTERN = /deferred-modules/;

test('serves the app at every route, hashed files as immutable, and errors under /api', async ({
  request,
}) => {
  const appResponse = await request.get('/events/new');
  expect(appResponse.headers()['cache-control']).toBe('no-cache');
  expect(appResponse.headers()['content-security-policy']).toContain("default-src 'self'");

  const [scriptPath] = (await appResponse.text()).match(/\/_expo\/static\/js\/[^"]+/);
  expect((await request.get(scriptPath)).headers()['cache-control']).toContain('immutable');

  for (const missingPath of ['/api/unknown', '/_expo/static/js/web/missing.js']) {
    const response = await request.get(missingPath);
    expect(response.status()).toBe(404);
    expect(response.headers()['cache-control']).toBe('no-store');
  }
});

test('shows Events without the deferred chunk, and recovers when a screen needs it', async ({
  server,
  openPage,
}) => {
  const page = await openPage(await signInUser(server), '/api/health');
  await page.route(DEFERRED_CHUNK_PATTERN, (route) => route.abort());
  const failedPreload = page.waitForEvent('requestfailed', (request) =>
    DEFERRED_CHUNK_PATTERN.test(request.url()),
  );
  await page.goto('/');
  await failedPreload;
  await expect(getVisibleText(page, 'No events yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  // The failure can precede the change of URL, and the reload then opens Events.
  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(page.getByRole('heading', { name: 'Memories', exact: true })).toBeVisible();
});

test('sign-in keeps a number that was typed without the deferred chunk', async ({ openPage }) => {
  const page = await openPage(null, '/api/health');
  await page.route(DEFERRED_CHUNK_PATTERN, (route) => route.abort());
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('2025550187');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(getVisibleText(page, 'No connection, try again')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(getVisibleText(page, 'We sent a code to +1 202 555 0187.')).toBeVisible();
});

test('offers a reload while the deferred chunk hangs, and continues when it arrives', async ({
  server,
  openPage,
  advanceTime,
}) => {
  const pendingRoutes = [];
  async function openWithoutChunk(user) {
    const page = await openPage(user, '/api/health', { shouldControlTimers: true });
    await page.route(DEFERRED_CHUNK_PATTERN, (route) => pendingRoutes.push(route));
    await page.goto('/', { waitUntil: 'commit' });
    return page;
  }
  const memoriesPage = await openWithoutChunk(await signInUser(server));
  await memoriesPage.getByRole('tab', { name: 'Memories' }).click();
  await expect(memoriesPage).toHaveURL('/memories');
  const signInPage = await openWithoutChunk(null);
  await signInPage.getByLabel('Phone number').fill('2025550188');
  await signInPage.getByRole('button', { name: 'Send code' }).click();

  await advanceTime({ seconds: 10 });
  for (const page of [memoriesPage, signInPage])
    await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();

  for (const route of pendingRoutes) await route.continue();
  await expect(memoriesPage.getByRole('heading', { name: 'Memories', exact: true })).toBeVisible();
  await expect(signInPage.getByLabel('6-digit code')).toBeVisible();
});
