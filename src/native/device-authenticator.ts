import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { t } from '../i18n';
import type { DeviceAuthenticator } from '../services';

const SERVICE = 'app.rowbeam.app-lock';

/** Before Android 11 (API level 30), the biometric prompt cannot offer the passcode for a keystore key. */
function isPasscodeSupported(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= 30;
}

/** Authenticates by reading a keystore item that the system releases only to the device's owner. */
export const deviceAuthenticator: DeviceAuthenticator = {
  async isAvailable() {
    return isPasscodeSupported()
      ? isPasscodeAuthAvailable()
      : (await getSupportedBiometryType()) !== null;
  },

  async authenticateUser(reason) {
    const options = {
      service: SERVICE,
      accessControl: isPasscodeSupported()
        ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
        : ACCESS_CONTROL.BIOMETRY_ANY,
      authenticationPrompt: { title: reason, cancel: t('common.cancel') },
    };
    try {
      // Removing the passcode invalidates the item for good, so each attempt creates a new one.
      await resetGenericPassword({ service: SERVICE });
      // Android prompts on the write, which also authorizes the read. iOS prompts on the read.
      await setGenericPassword(SERVICE, SERVICE, {
        ...options,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
      });
      return (await getGenericPassword(options)) !== false;
    } catch {
      return false;
    }
  },
};
