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
