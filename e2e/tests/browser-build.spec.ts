import { signInUser } from '@potluck/server/testing/test-data';
import { expect, test } from '../support/fixtures';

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

test('preloads other screens, and recovers from a screen that cannot be loaded', async ({
  server,
  openPage,
}) => {
  const page = await openPage(await signInUser(server), '/api/health');
  await page.route(/memories-screen/, (route) => route.abort());
  const preloadResponse = page.waitForResponse(/settings-screen/);
  await page.goto('/');
  await (await preloadResponse).finished();

  await page.route(/settings-screen/, (route) => route.abort());
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  // The failure can precede the change of URL, and the reload then opens Events.
  await page.getByRole('tab', { name: 'Memories' }).click();
  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(page.getByRole('heading', { name: 'Memories', exact: true })).toBeVisible();
});
