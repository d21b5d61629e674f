import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickDocument, printToPdf, shareFile } from './documents';
import { getStoredFile } from './fileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeCacheFile(content: string): string {
  const file = new File(Paths.cache, 'native-output');
  file.write(content);
  return file.uri;
}

function printSheet(fileName = 'sheet.pdf'): Promise<string> {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: writeCacheFile('%PDF'), numberOfPages: 1 });
  return printToPdf({ html: '<p>PIN</p>', fileName });
}

it('stores a picked document under its own name', async () => {
  const asset = { uri: writeCacheFile('a;b'), name: 'Sınıf listesi.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const file = getStoredFile((await pickDocument(['text/csv']))!.path);

  expect(file.name).toBe('Sınıf listesi.csv');
  expect(await file.text()).toBe('a;b');
});

it('returns null when picking is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument(['text/csv'])).toBeNull();
});

it('prints on A4 pages', async () => {
  await printSheet();

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

it('sets the page margins in the form that the platform reads', async () => {
  await printSheet();

  const expected =
    Platform.OS === 'ios'
      ? { margins: { top: 28, right: 28, bottom: 28, left: 28 } }
      : { html: expect.stringContaining('@page { margin: 28pt }') };
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it('replaces the slash of a class name in the file name', async () => {
  expect(getStoredFile(await printSheet('PIN 5/A.pdf')).name).toBe('PIN 5-A.pdf');
});

it('shares a stored file by its absolute URI', async () => {
  const options = { mimeType: 'application/pdf', dialogTitle: 'PIN' };

  await shareFile({ path: 'temporary/sheet.pdf', ...options });

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}temporary/sheet.pdf`, options);
});
