import { readFile, writeFile } from 'node:fs/promises';
import { MAX_IMAGE_BYTES } from '@potluck/domain/limits';
import { addTestGuest, createTestEvent, signInUser } from '@potluck/server/testing/test-data';
import {
  createNoiseImage,
  createTestImage,
  insertPhotoCopies,
  readHeicImage,
  uploadTestPhoto,
} from '@potluck/server/testing/test-images';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

async function chooseFiles(page, contentsByName, buttonName = 'Add photos') {
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  // Playwright takes seconds to transfer a large buffer, whereas Chromium reads a path itself.
  const filePaths = await Promise.all(
    Object.entries(contentsByName).map(async ([fileName, content]) => {
      const filePath = test.info().outputPath(fileName);
      await writeFile(filePath, content);
      return filePath;
    }),
  );
  await (await fileChooser).setFiles(filePaths);
}

async function downloadWithButton(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

function getTiles(page) {
  return page.getByRole('button', { name: /^Photo by/ });
}

async function expectImageToLoad(image) {
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

test("acceptance check 10: a 12 MB photo is stored at 2048 px and appears in every participant's tab", async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guestPage = await openPage(
    await addTestGuest(server, testEvent),
    `/events/${eventId}/photos`,
  );
  const hostPage = await openPage(host, `/events/${eventId}/photos`);
  await expect(getVisibleText(hostPage, 'No photos yet')).toBeVisible();
  await expect(hostPage.getByRole('tab', { name: /^Photos/ })).toContainText('Beta');

  const original = await createNoiseImage(4032, 3024)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 96 })
    .toBuffer();
  expect(original.length).toBeGreaterThan(12_000_000);
  const uploadRequest = guestPage.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/photos'),
  );
  await chooseFiles(guestPage, { 'IMG_0001.JPG': original });

  for (const page of [guestPage, hostPage])
    await expectImageToLoad(getTiles(page).locator('img[src$="thumbnail.jpg"]'));
  expect(Number(await (await uploadRequest).headerValue('content-length'))).toBeLessThan(4_000_000);
  expect((await host.callApi('listPhotos', { eventId })).photos).toMatchObject([
    { width: 1536, height: 2048, uploaderName: 'Noor' },
  ]);
});

test('acceptance check 11: an event moves to Memories with its photos while the app is open', async ({
  server,
  openPage,
  advanceTime,
}) => {
  const startsAt = new Date(server.clock.getNow().getTime() + 3_600_000).toISOString();
  const { eventId, host } = await createTestEvent(server, { name: 'Lakeside Cookout', startsAt });
  const cancelledEvent = await createTestEvent(server, { host, name: 'Rained Out', startsAt });
  await host.callApi('cancelEvent', { eventId: cancelledEvent.eventId });
  await uploadTestPhoto(host, eventId);
  const page = await openPage(host, '/memories', { shouldControlTimers: true });
  await expect(getVisibleText(page, 'No memories yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(getVisibleText(page, 'Lakeside Cookout')).toBeVisible();

  await advanceTime({ hours: 7, minutes: 1 });
  await expect(getVisibleText(page, 'No events yet')).toBeVisible();
  await expect(getVisibleText(page, 'Your last gathering is now in Memories.')).toBeVisible();
  await page.route('**/full.jpg', (route) => route.abort(), { times: 1 });
  await page.getByRole('tab', { name: 'Memories' }).click();
  const card = page.getByRole('button', { name: /Lakeside Cookout/ });
  await expect(card).toContainText('1 photo');
  await expectImageToLoad(card.locator('img[src$="full.jpg"]'));
  await expect(page.getByRole('heading', { name: /^\d{4}$/ })).toBeVisible();
  await expect(getVisibleText(page, 'Rained Out')).toBeHidden();

  await card.click();
  await chooseFiles(page, { 'late.jpg': await createTestImage({ background: 'teal' }) });
  await expect(getTiles(page)).toHaveCount(2);
});

test('a batch waits for a connection, survives a force-quit and names each refused file', async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server);
  const firstPage = await openPage(host, `/events/${eventId}/photos`);
  const context = firstPage.context();
  await expect(getVisibleText(firstPage, 'No photos yet')).toBeVisible();
  await context.setOffline(true);
  // The force-quit comes while the last file is being copied to the app's storage.
  const lastCopyStart = firstPage.evaluate(
    () =>
      new Promise((resolve) => {
        File.prototype.arrayBuffer = function () {
          if (this.name !== 'uncopied.jpg') return Blob.prototype.arrayBuffer.call(this);
          resolve();
          return new Promise(() => {});
        };
      }),
  );
  const image = await createNoiseImage(400, 300).jpeg().toBuffer();
  await chooseFiles(firstPage, {
    'notes.jpg': Buffer.from('eggs, flour, sugar'),
    'cake.jpg': image,
    'truncated.jpg': image.subarray(0, image.length / 2),
    'oversized.jpg': Buffer.concat([image], MAX_IMAGE_BYTES + 1),
    'cake copy.jpg': image,
    'IMG_0002.HEIC': await readHeicImage(),
    'uncopied.jpg': image,
  });
  await expect(
    getVisibleText(firstPage, "7 photos will upload when you're back online."),
  ).toBeVisible();
  await expect(firstPage.getByRole('progressbar', { name: 'Uploading cake.jpg' })).toBeVisible();
  await expectNoAxeViolations(firstPage);
  await lastCopyStart;
  await firstPage.close();

  await context.setOffline(false);
  const page = await context.newPage();
  await page.goto('/');
  await expect
    .poll(async () => (await host.callApi('listPhotos', { eventId })).photos)
    .toHaveLength(2);
  await expect(getVisibleText(page, "Couldn't add uncopied.jpg")).toBeAttached();
  await page.goto(`/events/${eventId}/photos`);
  await expect(page.getByRole('alert')).toHaveText([
    /notes\.jpg.*isn't a JPEG/,
    /truncated\.jpg.*damaged or incomplete/,
    /oversized\.jpg.*larger than 20 MB/,
    /uncopied\.jpg.*choose again/,
  ]);
  await expect(getTiles(page)).toHaveCount(2);
  await page.getByRole('button', { name: 'Dismiss' }).first().click();
  await expect(page.getByRole('alert')).toHaveCount(3);
});

test('a hanging upload does not block chat and can be stopped', async ({ server, openPage }) => {
  const { eventId, host } = await createTestEvent(server);
  const page = await openPage(host, `/events/${eventId}/photos`);
  await page.route(
    '**/api/events/*/photos',
    (route) => route.request().method() === 'POST' || route.continue(),
  );
  await chooseFiles(page, {
    'first.jpg': await createTestImage(),
    'second.jpg': await createTestImage(),
  });
  await expect(getVisibleText(page, 'Uploading 1 of 2')).toBeVisible();

  await page.getByRole('tab', { name: /^Chat/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Photos are on their way');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect
    .poll(async () => (await host.callApi('listMessages', { eventId })).messages)
    .toHaveLength(1);

  await page.getByRole('tab', { name: /^Photos/ }).click();
  await page.getByRole('button', { name: 'Stop' }).click();
  await page.getByRole('button', { name: 'Stop uploading' }).click();
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
});

test('the viewer pages, zooms, saves and deletes, and the album downloads as a ZIP', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const guestPhoto = await uploadTestPhoto(guest, eventId);
  await uploadTestPhoto(host, eventId);
  await uploadTestPhoto(host, eventId);
  const page = await openPage(guest, `/events/${eventId}/photos`);
  expect(await downloadWithButton(page, 'Download all')).toEqual({
    fileName: 'Saturday Supper.zip',
    content: await guest.callApi('getPhotoArchive', { eventId }),
  });

  await getTiles(page).first().click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer).toContainText(/1 of 3.*Alex.*\d:\d\d/);
  await expect(viewer.getByRole('button', { name: 'Delete photo' })).toBeHidden();
  await page.keyboard.press('ArrowRight');
  await expect(viewer).toContainText('2 of 3');
  const guestImage = viewer.locator(`img[src$="${guestPhoto.url}"]`);
  await expect(guestImage).toBeAttached();
  await expectNoAxeViolations(page);

  await page.mouse.move(370, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 12 });
  await page.mouse.up();
  await expect(viewer).toContainText(/3 of 3.*Noor/);
  expect((await downloadWithButton(page, 'Save photo')).content).toEqual(
    await guest.callApi('getPhotoFile', { eventId, photoId: guestPhoto.id }),
  );
  await page.mouse.dblclick(195, 420);
  await expect.poll(async () => (await guestImage.boundingBox()).width).toBeGreaterThan(700);

  await viewer.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(viewer).toContainText('2 of 2');
  await page.keyboard.press('ArrowLeft');
  await expect(viewer).toContainText('1 of 2');
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
  await expect(getTiles(page)).toHaveCount(2);
});

test('an album of 500 photos mounts few tiles and refuses one more', async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server);
  const oldestPhoto = await uploadTestPhoto(host, eventId);
  await insertPhotoCopies(server, oldestPhoto, 499);
  const page = await openPage(host, `/events/${eventId}/photos`);
  await chooseFiles(page, { 'extra.jpg': await createTestImage() });
  await expect(page.getByRole('alert')).toHaveText(/extra\.jpg.*album is full/);

  await getTiles(page).first().hover();
  await page.mouse.wheel(0, 100_000);
  await expect(page.locator(`img[src$="${oldestPhoto.thumbnailUrl}"]`)).toBeInViewport();
  expect(await getTiles(page).count()).toBeLessThan(80);
});

test('a profile photo is added and removed in Settings', async ({ server, openPage }) => {
  const page = await openPage(await signInUser(server), '/settings');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await chooseFiles(page, { 'portrait.heic': await readHeicImage() }, 'Add a photo');
  await expectImageToLoad(page.getByRole('button', { name: 'Change photo' }).locator('img'));
  await page.getByRole('button', { name: 'Change photo' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await expect(page.getByRole('button', { name: 'Add a photo' })).toBeVisible();
});
