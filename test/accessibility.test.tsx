/* eslint-disable react-native-a11y/has-valid-accessibility-descriptors -- The controls are deliberately invalid. */
import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';
import { assertControlsAreAccessible } from './accessibility';

test.each([
  ['a pressable without a role', <Pressable aria-label="Save" />],
  ['a button without a name', <Pressable role="button" />],
  ['an input without a label', <TextInput />],
])('%s fails the check', (_name, element) => {
  render(element);

  expect(assertControlsAreAccessible).toThrow('lack a role or a name');
});

test('a button that is named by its text passes the check', () => {
  render(
    <Pressable role="button">
      <Text>Save</Text>
    </Pressable>,
  );

  expect(assertControlsAreAccessible).not.toThrow();
});
