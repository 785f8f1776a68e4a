import { render, screen } from '@testing-library/react-native';
import { Keyboard, KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  hideKeyboard,
  setLayoutHeight,
  showKeyboard,
} from '../../test/keyboard';
import '../i18n';
import { Sheet } from './Sheet';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const INSETS = { top: 40, right: 0, bottom: 24, left: 0 };

function createSheet(isOpen: boolean) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet title="Menu" isOpen={isOpen} onClose={jest.fn()} />
    </SafeAreaInsetsContext>
  );
}

function getContainer() {
  return screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View)
    .children[0] as typeof screen.root;
}

afterEach(() => jest.restoreAllMocks());

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { rerender } = render(createSheet(false));

  rerender(createSheet(true));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    render(createSheet(true));
    await setLayoutHeight(getContainer(), WINDOW_HEIGHT);
    await showKeyboard(WINDOW_HEIGHT - KEYBOARD_HEIGHT);
  });

  test('the keyboard raises the sheet, and covers only its bottom inset', () => {
    expect(getContainer()).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
    });
  });

  test('the sheet is not raised twice if the system resizes its window', async () => {
    await setLayoutHeight(getContainer(), WINDOW_HEIGHT - KEYBOARD_HEIGHT);

    expect(getContainer()).toHaveStyle({ paddingBottom: 0 });
  });

  test('the sheet returns to the bottom when the keyboard closes', async () => {
    await hideKeyboard();

    expect(getContainer()).toHaveStyle({ paddingBottom: 0 });
  });
});
