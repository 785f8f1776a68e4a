import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import '../i18n';
import { TextField } from './TextField';

test('an error is announced to screen readers', () => {
  render(<TextField label="Alias" error="That alias is taken." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'That alias is taken.',
  );
});

test('a password can be revealed', async () => {
  render(<TextField label="Password" isPassword />);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
