import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { choosePhotos, takePhoto } from './device-photos';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('../api/local-file', () => ({ fileAt: async (uri, name) => ({ name, contents: uri }) }));

/** Each photo is 3024 by 4032, and is saved under a name that tells what was done to it. */
ImageManipulator.manipulate.mockImplementation((uri) => {
  let size = { width: 3024, height: 4032 };
  const editing = {
    release() {},
    resize(next) {
      size = next;
      return editing;
    },
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `${uri} as ${size.width}x${size.height} ${format}` }),
    }),
  };
  return editing;
});

test('chosen photos are saved again as JPEG, within the size that the server keeps', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a.heic' }, { uri: 'b.jpg' }] });
  const files = await choosePhotos(4);
  expect(files.map(({ contents }) => contents)).toEqual(['a.heic as 1920x2560 jpeg', 'b.jpg as 1920x2560 jpeg']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 4 }));
});

test('a denied camera says what to do, and a cancelled one gives nothing', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(takePhoto()).rejects.toThrow("Allow the camera in your phone's settings");
  expect(launchCameraAsync).not.toHaveBeenCalled();
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await takePhoto()).toEqual([]);
});
