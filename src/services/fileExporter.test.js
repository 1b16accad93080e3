import { Platform } from 'react-native';
import {
  listCachedFileNames,
  nativePrint,
  nativeSharing,
  resetNativeFileModules,
} from '../../test/nativeFileModules.js';
import { getPageSetup } from '../serialization/export/pdf/pageSetup.js';
import { fileExporter } from './fileExporter.js';

const HTML = '<html><head></head><body>Shifts</body></html>';
const PDF_FILE = { fileName: 'Shifts.pdf', html: HTML, pageSetup: getPageSetup('GB') };
const TEXT_FILE = { fileName: 'Clínica 1.csv', text: '\uFEFFClínica', mimeType: 'text/csv' };

let sharedFiles;

beforeEach(() => {
  sharedFiles = resetNativeFileModules();
});

test('shares the printed PDF under its file name', async () => {
  await fileExporter.sharePdf(PDF_FILE);
  expect(sharedFiles).toMatchObject([{ name: 'Shifts.pdf', mimeType: 'application/pdf' }]);
});

test('sets the page margins by the one means that the platform has', async () => {
  await fileExporter.sharePdf(PDF_FILE);
  expect(nativePrint.printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: HTML, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: {
        html: expect.stringContaining('@page { size: 595pt 842pt; margin: 36pt; }'),
        textZoom: 100,
      },
    }),
  });
});

test('shares text as UTF-8, with its byte order mark', async () => {
  await fileExporter.shareText(TEXT_FILE);
  expect(sharedFiles).toEqual([
    { name: 'Clínica 1.csv', mimeType: 'text/csv', text: '\uFEFFClínica' },
  ]);
});

test('keeps the file after the sheet closes only on Android', async () => {
  await fileExporter.sharePdf(PDF_FILE);
  expect(listCachedFileNames()).toEqual(Platform.select({ ios: [], android: ['Shifts.pdf'] }));
});

test('deletes the previous file at the next export', async () => {
  await fileExporter.sharePdf(PDF_FILE);
  await fileExporter.shareText(TEXT_FILE);
  expect(listCachedFileNames()).not.toContain('Shifts.pdf');
});

test('shares the same file name twice', async () => {
  await fileExporter.sharePdf(PDF_FILE);
  await fileExporter.sharePdf(PDF_FILE);
  expect(sharedFiles).toHaveLength(2);
});

test('rejects when printing fails', async () => {
  nativePrint.printToFileAsync.mockRejectedValue(new Error('Rendering failed'));
  await expect(fileExporter.sharePdf(PDF_FILE)).rejects.toThrow('Rendering failed');
});

test('rejects when the share sheet fails', async () => {
  nativeSharing.shareAsync.mockRejectedValue(new Error('Sharing failed'));
  await expect(fileExporter.shareText(TEXT_FILE)).rejects.toThrow('Sharing failed');
});

describe('deleteExportedFiles', () => {
  test('leaves no file in the cache', async () => {
    await fileExporter.sharePdf(PDF_FILE);
    fileExporter.deleteExportedFiles();
    expect(listCachedFileNames()).toEqual([]);
  });

  test('does not throw when nothing was exported', () => {
    expect(fileExporter.deleteExportedFiles).not.toThrow();
  });
});
