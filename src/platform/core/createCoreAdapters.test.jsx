import { phone } from '../../../test/phone/nativeModules';

import { Platform } from 'react-native';

import { createCoreAdapters } from './createCoreAdapters';

const { filePicker, network, secureStore } = createCoreAdapters();

describe('filePicker', () => {
  it('returns no files if the viewer cancels', async () => {
    expect(await filePicker.pickFiles()).toEqual([]);
  });

  it('marks a picked document as a temporary copy on iOS only', async () => {
    phone.openPicker.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'Low Tide.mkv', uri: 'picked:1' }],
    });
    expect(await filePicker.pickFile()).toEqual({
      path: 'Low Tide.mkv',
      uri: 'picked:1',
      isTemporaryCopy: Platform.OS === 'ios',
    });
  });

  it('names a video from Photos after its URI if the system gives no name', async () => {
    phone.openPicker.mockResolvedValue({
      canceled: false,
      assets: [{ fileName: null, uri: 'file:///c/1.mov' }],
    });
    expect(await filePicker.pickVideosFromPhotos()).toMatchObject([{ path: '1.mov' }]);
  });

  it('rejects with permissionDenied if the system refuses access', async () => {
    phone.openPicker.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));
    await expect(filePicker.pickImage()).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

describe('network', () => {
  it.each([
    ['WIFI', true],
    ['ETHERNET', true],
    ['CELLULAR', false],
  ])('maps type=%s to isWifi=%s', async (type, expected) => {
    phone.networkState.type = type;
    expect((await network.getState()).isWifi).toBe(expected);
  });

  it('reports no address for 0.0.0.0', async () => {
    phone.ipAddress = '0.0.0.0';
    expect(await network.getIpAddress()).toBeNull();
  });
});

it.each([
  [false, 'afterFirstUnlock'],
  [true, 'afterFirstUnlockThisDeviceOnly'],
])('stores an item with isDeviceOnly=%s as %s', async (isDeviceOnly, expected) => {
  await secureStore.setItem('token', 'secret', { isDeviceOnly });
  expect(phone.keychain.get('token')).toEqual({ value: 'secret', keychainAccessible: expected });
});
