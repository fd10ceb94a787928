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

test.each([
  ['utf8', '\uFEFFZoë'],
  ['utf16le', '\uFEFFZoë'],
  ['latin1', 'Zoë'],
])("pickTextFile reads %s with Expo's TextDecoder", async (encoding, text) => {
  const file = new File(Paths.cache, `${encoding}.csv`);
  file.create();
  file.write(new Uint8Array(Buffer.from(text, encoding)));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'guests.csv', uri: file.uri }] });
  expect(await pickTextFile()).toEqual({ name: 'guests.csv', text: 'Zoë' });
});

test('pickTextFile resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickTextFile()).toBeNull();
});
