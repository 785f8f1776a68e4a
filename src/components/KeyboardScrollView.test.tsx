import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { setLayoutHeight, showKeyboard } from '../../test/keyboard';
import '../i18n';
import { KeyboardScrollView } from './KeyboardScrollView';
import { Sheet } from './Sheet';

const INPUT = { top: 400, height: 50 };
const FULL_HEIGHT = 600;
const REDUCED_HEIGHT = 300;
const KEYBOARD_TOP = 500;
/** Shows the input and the 56 points below it in a view of `REDUCED_HEIGHT`. */
const REVEALING_OFFSET = 206;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const sheet = <Sheet title="Search" isOpen onClose={jest.fn()} />;

function setOuterHeight(height: number) {
  return setLayoutHeight(screen.UNSAFE_getAllByType(ScrollView)[0]!, height);
}

async function renderWithFocusedInput(element: ReactElement) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (
      _content: unknown,
      onSuccess: (...frame: number[]) => void,
    ) => onSuccess(0, INPUT.top, 0, INPUT.height),
  } as never);
  render(element);
  await setOuterHeight(FULL_HEIGHT);
}

beforeEach(() => scrollTo.mockClear());

describe.each([
  ['a screen', <KeyboardScrollView />],
  ['a sheet', sheet],
])('in %s', (_name, element) => {
  test('reveals the input if the view shrinks before keyboardDidShow, as on iOS', async () => {
    await renderWithFocusedInput(element);

    await setOuterHeight(REDUCED_HEIGHT);
    await showKeyboard(KEYBOARD_TOP);

    expect(scrollTo.mock.calls).toEqual([[{ y: REVEALING_OFFSET }]]);
  });

  test('reveals the input if the view shrinks after keyboardDidShow, as on Android', async () => {
    await renderWithFocusedInput(element);

    await showKeyboard(KEYBOARD_TOP);
    await setOuterHeight(REDUCED_HEIGHT);

    expect(scrollTo.mock.calls).toEqual([[{ y: REVEALING_OFFSET }]]);
  });
});

test('a screen does not scroll to an input in the sheet that covers it', async () => {
  await renderWithFocusedInput(
    <KeyboardScrollView>
      <Sheet title="Search" isOpen isScrollable={false} onClose={jest.fn()} />
    </KeyboardScrollView>,
  );

  await showKeyboard(KEYBOARD_TOP);
  await setOuterHeight(REDUCED_HEIGHT);

  expect(scrollTo).not.toHaveBeenCalled();
});
