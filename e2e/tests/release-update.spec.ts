import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { addOfflineSupport } from '@potluck/mobile/scripts/add-offline-support.mts';

test.use({ serviceWorkers: 'allow' });

function getChunkPath(releaseName) {
  return `/_expo/${releaseName}.js`;
}

/** A minimal export: a document, and one chunk that the document has not imported yet. */
async function createRelease(releaseName) {
  const directory = test.info().outputPath(releaseName);
  await mkdir(path.join(directory, '_expo'), { recursive: true });
  await writeFile(path.join(directory, 'index.html'), `<head></head><body>${releaseName}</body>`);
  await writeFile(
    path.join(directory, getChunkPath(releaseName)),
    `export default '${releaseName}'`,
  );
  await addOfflineSupport(directory);
  return directory;
}

function importChunk(page, releaseName) {
  return page.evaluate(async (url) => (await import(url)).default, getChunkPath(releaseName));
}

test('a new release leaves open tabs working, and starts when the last one reloads', async ({
  context,
  page,
}) => {
  let releaseDirectory = await createRelease('old');
  const fileServer = createServer(async ({ url }, response) => {
    const { pathname } = new URL(url, 'http://127.0.0.1');
    const filePath = path.join(releaseDirectory, pathname === '/' ? 'index.html' : pathname);
    const content = await readFile(filePath).catch(() => null);
    response.writeHead(content ? 200 : 404, {
      'content-type': filePath.endsWith('.js') ? 'text/javascript' : 'text/html',
      'cache-control': 'no-store',
    });
    response.end(content);
  });
  await once(fileServer.listen(0, '127.0.0.1').unref(), 'listening');
  const origin = `http://127.0.0.1:${fileServer.address().port}`;

  await page.goto(origin);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  releaseDirectory = await createRelease('new');
  const registration = await page.evaluateHandle(async () =>
    (await navigator.serviceWorker.ready).update(),
  );
  await page.waitForFunction(({ waiting }) => waiting, registration);

  const secondTab = await context.newPage();
  await secondTab.goto(origin);
  const countOpenTabs = () =>
    page.evaluate(async () => (await navigator.locks.query()).held.length);
  await expect.poll(countOpenTabs).toBe(2);
  expect(await importChunk(page, 'old')).toBe('old');
  await expect(secondTab.locator('body')).toHaveText('old');

  await secondTab.close();
  await expect.poll(countOpenTabs).toBe(1);
  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('body')).toHaveText('new');
  fileServer.close();
});
