import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { phonePickers } from './phonePickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };

/** Makes `launchPicker` return a HEIC photo, and returns the manipulator's context for it. */
function mockPhoto(launchPicker, size = { width: 800, height: 600 }) {
  const image = {
    ...size,
    saveAsync: async ({ format }) => ({ uri: `file:///encoded.${format}` }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => jest.clearAllMocks());

describe('pickPhoto', () => {
  it('re-encodes a camera photo as JPEG', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    mockPhoto(launchCameraAsync);
    expect(await phonePickers.pickPhoto('camera')).toEqual({
      status: 'picked',
      jpegUri: 'file:///encoded.jpeg',
    });
  });

  it.each([
    [4000, 3000, 1600],
    [3000, 4000, 1200],
    [800, 600, 800],
  ])('resizes %i x %i px to a width of %i px', async (width, height, expectedWidth) => {
    const context = mockPhoto(launchImageLibraryAsync, { width, height });
    await phonePickers.pickPhoto('library');
    expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
  });

  it('returns permissionDenied without launching the camera', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await phonePickers.pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('requests no permission for the library', async () => {
    mockPhoto(launchImageLibraryAsync);
    await phonePickers.pickPhoto('library');
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns cancelled when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await phonePickers.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });
});

describe('pickFile', () => {
  it('returns the size without reading the file', async () => {
    const file = { size: 2048, bytes: jest.fn() };
    File.mockImplementation(() => file);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.json' }] });
    expect((await phonePickers.pickFile()).sizeBytes).toBe(2048);
    expect(file.bytes).not.toHaveBeenCalled();
  });

  it('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await phonePickers.pickFile()).toBeNull();
  });
});
