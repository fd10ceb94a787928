import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { ROOT_DIRECTORY } from '../support/paths';
import { listHorizontalOverflows } from '../support/sweep/horizontal-overflow';
import { APP_ROUTE_ENTRIES, SERVER_PAGE_ENTRIES } from '../support/sweep/sweep-entries';
import { createSweepScenario, INJECTED_TAG_NAME } from '../support/sweep/sweep-scenario';
import { getVisibleText } from '../support/visible-text';

// Tall enough for virtualized lists to render every row.
const VIEWPORT = { width: 320, height: 1600 };
const SWEEP_GROUPS = [
  // The other specs run axe on the app in the light scheme.
  { groupName: 'app route', entries: APP_ROUTE_ENTRIES, colorSchemes: ['dark'] },
  { groupName: 'server page', entries: SERVER_PAGE_ENTRIES, colorSchemes: ['dark', 'light'] },
];

function listFiles(directory, filePattern) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => filePattern.test(path.basename(filePath)));
}

async function navigateInApp(page, url) {
  await page.goto('/unknown');
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await page.evaluate((targetUrl) => {
    history.pushState(null, '', targetUrl);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
}

test('every app route and server page has a sweep entry', () => {
  const routeFiles = listFiles('apps/mobile/src/app', /^(?!_layout).*\.tsx$/);
  expect(Object.keys(APP_ROUTE_ENTRIES).sort()).toEqual(routeFiles.sort());
  const pageFiles = listFiles('apps/server/src/pages', /^(?!send-).*-(page|route|scope)\.tsx$/);
  expect(Object.keys(SERVER_PAGE_ENTRIES).sort()).toEqual(pageFiles.sort());
});

for (const { groupName, entries, colorSchemes } of SWEEP_GROUPS) {
  test(`every ${groupName} passes axe, fits 320 px and keeps user text as text`, async ({
    server,
    openPage,
  }) => {
    test.slow();
    const scenario = await createSweepScenario(server);
    const pagesByUserName = {};

    for (const [fileName, entry] of Object.entries(entries)) {
      await test.step(fileName, async () => {
        const { userName = 'host', expectedText, isClientNavigation } = entry;
        pagesByUserName[userName] ??= await openPage(scenario.users[userName], 'about:blank', {
          viewport: VIEWPORT,
          colorScheme: colorSchemes[0],
        });
        const page = pagesByUserName[userName];
        const url = entry.path.replace(/:(\w+)/, (_match, name) => scenario[name]);
        await (isClientNavigation ? navigateInApp(page, url) : page.goto(url));

        await expect(
          getVisibleText(page, expectedText).filter({ visible: true }).first(),
        ).toBeVisible();
        await expect(page.locator(INJECTED_TAG_NAME)).toHaveCount(0);
        await expect.poll(() => page.evaluate(listHorizontalOverflows)).toEqual([]);
        for (const sentence of await getVisibleText(page, 'invited you').all())
          await expect(sentence).toHaveCSS('direction', 'ltr');
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({ colorScheme });
          await expectNoAxeViolations(page);
        }
      });
    }
  });
}
