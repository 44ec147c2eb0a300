import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { deviceAuthenticator } from './device-authenticator';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {
    BIOMETRY_ANY: 'BiometryAny',
    BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  },
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  getGenericPassword: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['is released', async () => ({ password: 'value' }), true],
  ['is missing', async () => false, false],
  ['is refused', () => Promise.reject(new Error('E_AUTH_CANCELED')), false],
])('when the keystore item %s', async (_name, readItem, expectedResult) => {
  Keychain.getGenericPassword.mockImplementationOnce(readItem);

  expect(await deviceAuthenticator.authenticateUser('Unlock')).toBe(
    expectedResult,
  );
});

it.each([
  ['ios', '18.0', 'BiometryAnyOrDevicePasscode'],
  ['android', 30, 'BiometryAnyOrDevicePasscode'],
  ['android', 29, 'BiometryAny'],
])('protects the item on %s %s with %s', async (os, version, accessControl) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await deviceAuthenticator.authenticateUser('Unlock');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessControl,
  });
});
