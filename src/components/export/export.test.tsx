import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from '@/services/files/phoneFiles';
import { fakeDevice, VISIBLE_URI } from '@/services/files/testing/fakeFileModules';
import { createSampleProject } from '@core/cutList/testing/sampleProjects';
import { createSampleItem } from '@core/drawing/testing/sampleDesigns';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton, pressByRole, renderProjectScreen } from '../../../dev/testing/renderApp';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('@/services/files/testing/fakeFileModules'));
jest.mock('expo-print', () => jest.requireActual('@/services/files/testing/fakeFileModules'));
jest.mock('expo-sharing', () => jest.requireActual('@/services/files/testing/fakeFileModules'));

async function openCutList(services = createTestServices()) {
  const projects = [createSampleProject([createSampleItem('base-cabinet')])];
  await renderProjectScreen('CutList', { services, projects });
  return services;
}

async function openExportSheet() {
  await pressButton('Optimize');
  await pressButton('Run');
  await pressButton('Export PDF');
}

test('acceptance 10: the CSV and the PDF are saved to device files and then shared', async () => {
  await openCutList({ ...createTestServices(), files: phoneFiles });

  await pressButton('Export CSV');
  await openExportSheet();
  await pressButton('Save and share');

  expect(fakeDevice.files[`${VISIBLE_URI}/Kitchen cut list.csv`]).toContain('713,593');
  expect(fakeDevice.files[`${VISIBLE_URI}/Kitchen report.pdf`]).toMatch(/^%PDF.*713 × 593/s);
  expect(shareAsync.mock.calls.map(([, { mimeType }]) => mimeType)).toEqual([
    'text/csv',
    'application/pdf',
  ]);
});

test('exports labels on Letter paper in the US', async () => {
  const services = createTestServices();
  services.locale.regionCode = 'US';
  await openCutList(services);
  await openExportSheet();

  await pressByRole('radio', /Part labels/);
  await pressButton('Save and share');

  expect(services.files.saved.get('Kitchen labels.pdf').page.widthPt).toBe(612);
});

test('remembers the chosen paper size', async () => {
  await openCutList();
  await openExportSheet();

  await pressByRole('radio', 'Letter');
  await pressButton('Close');
  await pressButton('Export PDF');

  expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
});

test('shows a failed write in the sheet', async () => {
  const { files } = await openCutList();
  await openExportSheet();
  files.failsToSave = true;

  await pressButton('Save and share');

  expect(screen.getByText(/Couldn't save the file/)).toBeOnTheScreen();
});
