import { render, screen, userEvent } from '@testing-library/react-native';
import '../i18n';
import { SelectField } from './Select';

const TEAMS = Array.from({ length: 40 }, (_, index) => ({
  value: index,
  label: `Team ${index}`,
  description: index === 12 ? 'Night shift' : undefined,
}));

async function searchTeams(text: string) {
  const user = userEvent.setup();
  const onChange = jest.fn();
  render(
    <SelectField
      label="Team"
      options={TEAMS}
      value={undefined}
      onChange={onChange}
    />,
  );
  await user.press(screen.getByRole('button', { name: 'Team: Choose' }));
  await user.paste(screen.getByLabelText('Search'), text);
  return { user, onChange };
}

test('search ignores case and surrounding spaces', async () => {
  const { user, onChange } = await searchTeams(' TEAM 37 ');

  await user.press(screen.getByRole('radio'));

  expect(onChange).toHaveBeenCalledWith(37);
});

test('search matches an option’s description', async () => {
  await searchTeams('night');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Team 12');
});

test('a search without matches shows an empty state', async () => {
  await searchTeams('Finance');

  expect(screen.getByText('Nothing matches that search.')).toBeVisible();
});
