import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileName } from './createFileName';
import { phoneFiles } from './phoneFiles';
import { fakeDevice, GRANTED_URI, resetFakeDevice, VISIBLE_URI } from './testing/fakeFileModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeFileModules'));
jest.mock('expo-print', () => jest.requireActual('./testing/fakeFileModules'));
jest.mock('expo-sharing', () => jest.requireActual('./testing/fakeFileModules'));

const CSV = { format: 'csv', text: 'Code' };
const PDF = { format: 'pdf', html: '<p>', page: { widthPt: 595, heightPt: 842, marginPt: 36 } };
const ANCHOR = { x: 10, y: 20, width: 30, height: 40 };

beforeEach(async () => {
  resetFakeDevice();
  await AsyncStorage.clear();
});

test.each([
  ['Kitchen', 'Kitchen.csv'],
  ['Baño <A&B>', 'Baño A&B.csv'],
  ['../../etc/passwd', 'etc passwd.csv'],
  ['24" shelf: 50% [oak]\n#2', '24 shelf 50 oak 2.csv'],
  ['...', 'Project.csv'],
  ['🪚'.repeat(60), `${'🪚'.repeat(50)}.csv`],
])('the project name %j gives a safe file name', (projectName, expected) => {
  expect(createFileName(projectName, '.csv')).toBe(expected);
});

test('prints with an explicit page size, margins and text zoom', async () => {
  await phoneFiles.saveFile('Report.pdf', PDF);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('shares a file:// copy with its type and the anchor', async () => {
  await phoneFiles.shareFile(await phoneFiles.saveFile('List.csv', CSV), ANCHOR);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/List\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    anchor: ANCHOR,
  });
});

test('a second export keeps the first file', async () => {
  await phoneFiles.saveFile('Report.pdf', PDF);
  await phoneFiles.saveFile('Report.pdf', { ...PDF, html: '<h1>' });
  expect(fakeDevice.files).toMatchObject({
    [`${VISIBLE_URI}/Report.pdf`]: '%PDF <p>',
    [`${VISIBLE_URI}/Report (2).pdf`]: '%PDF <h1>',
  });
});

test('rejects when the write fails', async () => {
  fakeDevice.fullDirectoryUri = VISIBLE_URI;
  await expect(phoneFiles.saveFile('List.csv', CSV)).rejects.toThrow('no space');
});

test('asks for a directory once on Android and never on iOS', async () => {
  await phoneFiles.saveFile('List.csv', CSV);
  await phoneFiles.saveFile('Report.pdf', PDF);
  expect(Directory.pickDirectoryAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

if (Platform.OS === 'android') {
  test('asks for a directory again after the grant is lost', async () => {
    await phoneFiles.saveFile('First.csv', CSV);
    fakeDevice.hasGrant = false;

    await phoneFiles.saveFile('Second.csv', CSV);

    expect(Directory.pickDirectoryAsync).toHaveBeenCalledTimes(2);
    expect(fakeDevice.files[`${GRANTED_URI}/Second.csv`]).toBe('Code');
  });

  test('asks for a directory again after a failed write', async () => {
    fakeDevice.fullDirectoryUri = GRANTED_URI;
    await expect(phoneFiles.saveFile('List.csv', CSV)).rejects.toThrow();
    fakeDevice.fullDirectoryUri = null;

    await phoneFiles.saveFile('List.csv', CSV);

    expect(Directory.pickDirectoryAsync).toHaveBeenCalledTimes(2);
  });

  test('keeps a shareable copy when the directory picker is cancelled', async () => {
    const cancellation = Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    Directory.pickDirectoryAsync.mockRejectedValueOnce(cancellation);

    const file = await phoneFiles.saveFile('List.csv', CSV);

    expect(file.isInDeviceFiles).toBe(false);
    expect(fakeDevice.files).toEqual({ [file.uri]: 'Code' });
  });
}
