import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions } from 'react-native';

export const PHONE = { width: 393, height: 852 };
export const TABLET = { width: 1194, height: 834 };

export function setWindowSize(size) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** `state` is "active", "inactive" or "background". */
export async function changeAppState(state) {
  AppState.currentState = state;
  await act(async () => DeviceEventEmitter.emit('appState.change', state));
}

export async function showKeyboard(windowSize, height) {
  const endCoordinates = {
    screenX: 0,
    screenY: windowSize.height - height,
    width: windowSize.width,
    height,
  };
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }),
  );
}
