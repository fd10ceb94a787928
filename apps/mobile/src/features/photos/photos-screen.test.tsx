import { FakeImages } from '@potluck/dev-app/src/fake-images';
import { MAX_IMAGE_BYTES } from '@potluck/domain/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../testing/press-button';
import { renderApp } from '../../../testing/render-app';
import { createTestEvent, server, uploadTestPhoto } from '../../../testing/test-backend';
import { ImagePermissionError } from '../../device/images/image-adapter';

test('a memory opens its album, where a photo is saved and deleted', async () => {
  const { eventId, host } = await createTestEvent(server);
  const photo = await uploadTestPhoto(host, eventId);
  await server.database
    .updateTable('event')
    .set({ startsAt: '2021-01-01T02:00:00Z' })
    .where('id', '=', eventId)
    .execute();
  const { images } = renderApp(host, '/memories');
  await screen.findByText('2020');

  await pressButton(/Saturday Supper/);
  await pressButton('Photo by Alex');
  await pressButton('Save photo');
  await screen.findByText('Photo saved');
  expect(images.savedFiles).toMatchObject([
    { uri: server.url + photo.url, headers: { authorization: `Bearer ${host.token}` } },
  ]);

  await pressButton('Delete photo');
  await pressButton('Delete');
  await screen.findByText(/Add the first ones/);
});

test('a refused camera is explained, and a selection survives a restart during picking', async () => {
  const { eventId, host } = await createTestEvent(server);
  const images = new FakeImages();
  const pickImages = jest
    .spyOn(images, 'pickImages')
    .mockRejectedValueOnce(new ImagePermissionError())
    .mockReturnValueOnce(new Promise(() => {}));
  const deviceAdapters = renderApp(host, `/events/${eventId}/photos`, { images });
  await pressButton('Add photos');
  fireEvent.press(await screen.findByText('Take a photo'));
  await screen.findByText('Camera access is off');
  await pressButton('Not now');

  await pressButton('Add photos');
  await pressButton('Choose from library');
  await waitFor(() => expect(pickImages).toHaveBeenCalledWith('library', { allowsMultiple: true }));
  screen.unmount();
  images.recoverableFiles = [
    { name: 'panorama.jpg', byteCount: MAX_IMAGE_BYTES + 1 },
    { name: 'cake.jpg', byteCount: MAX_IMAGE_BYTES },
  ];
  jest.spyOn(images, 'uploadStoredImage').mockResolvedValue({
    status: 503,
    body: JSON.stringify({ code: 'PHOTO_STORAGE_UNAVAILABLE' }),
  });
  renderApp(host, `/events/${eventId}/photos`, deviceAdapters);

  await screen.findByText("Couldn't add panorama.jpg");
  await screen.findByText("We'll keep 1 photo here and try again.");
  expect(images.storedFileIds.size).toBe(1);
});
