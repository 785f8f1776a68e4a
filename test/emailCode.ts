import { fireEvent, screen } from '@testing-library/react-native';

/** Fills the field in one event, as autofill does: a full code closes its screen. */
export async function enterEmailCode(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}
