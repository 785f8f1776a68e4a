import {
  act,
  fireEventAsync,
  type screen,
} from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Emits the events by which the current platform reports a keyboard whose top is at `screenY`. */
export async function showKeyboard(screenY: number): Promise<void> {
  const eventNames =
    Platform.OS === 'ios'
      ? ['keyboardWillShow', 'keyboardDidShow']
      : ['keyboardDidShow'];
  for (const eventName of eventNames) {
    await act(async () =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }),
    );
  }
}

export async function hideKeyboard(): Promise<void> {
  const eventNames =
    Platform.OS === 'ios'
      ? ['keyboardWillHide', 'keyboardDidHide']
      : ['keyboardDidHide'];
  for (const eventName of eventNames) {
    await act(async () => DeviceEventEmitter.emit(eventName, {}));
  }
}

/** Reports the height that the native layout gives to `element`. */
export async function setLayoutHeight(
  element: typeof screen.root,
  height: number,
): Promise<void> {
  await fireEventAsync(element, 'layout', {
    nativeEvent: { layout: { y: 0, height } },
    persist: jest.fn(),
  });
}

afterEach(hideKeyboard);
