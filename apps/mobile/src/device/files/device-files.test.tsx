import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloadFile } from './download-file';
import { pickTextFile } from './pick-text-file';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('downloadFile shares a cached file, and replaces it on the next download', async () => {
  const fileProperties = { fileName: 'Pie/Cake.ics', mimeType: 'text/calendar' };
  await downloadFile({ ...fileProperties, uri: 'https://potluck.example/first' });
  await downloadFile({ ...fileProperties, uri: 'https://potluck.example/second' });

  const [fileUri, shareOptions] = shareAsync.mock.lastCall;
  expect(fileUri).toBe(new File(Paths.cache, 'downloads', 'Pie Cake.ics').uri);
  expect(shareOptions.mimeType).toBe('text/calendar');
  expect(await new File(fileUri).text()).toContain('/second');
});

test("with Expo's TextDecoder, pickTextFile reads UTF-8 and refuses Latin-1", async () => {
  const file = new File(Paths.cache, 'guests.csv');
  file.create();
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });

  file.write(new Uint8Array(Buffer.from('\uFEFFZoë Lin')));
  expect(await pickTextFile()).toBe('Zoë Lin');
  file.write(new Uint8Array(Buffer.from('Zoë Lin', 'latin1')));
  await expect(pickTextFile()).rejects.toThrow('Decoder error');
});

test('pickTextFile resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickTextFile()).toBeNull();
});
