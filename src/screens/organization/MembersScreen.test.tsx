import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { openOrganization } from '../../../test/openOrganization';

function openMemberList(memberCount: number) {
  return openOrganization('Members', ({ server }) => {
    const { members } = server.administration;
    while (members.items.length < memberCount) {
      members.add({ alias: `Walker${members.items.length}` });
    }
  });
}

describe('the list', () => {
  test('is searched by alias', async () => {
    const app = await openOrganization('Members');

    await app.fill('Search by alias', 'owl');

    await screen.findByRole('heading', { name: '1 member' });
    expect(screen.getByText('CalmOwl')).toBeOnTheScreen();
  });

  test.each([
    ['Team: All teams', 'Sales'],
    ['Role: All roles', 'HR admin'],
  ])('is filtered by "%s"', async (filterName, optionName) => {
    const app = await openOrganization('Members');

    await app.press(filterName);
    await app.press(optionName, 'radio');

    await screen.findByRole('heading', { name: '1 member' });
    expect(screen.getByText('BlueFox (you)')).toBeOnTheScreen();
  });

  test('offers to clear filters that match nobody', async () => {
    const app = await openOrganization('Members');
    await app.fill('Search by alias', 'nobody');

    await app.press('Clear filters');

    expect(await screen.findByText('CalmOwl')).toBeOnTheScreen();
  });

  test('mounts only the first rows of 10,000 members', async () => {
    await openMemberList(10_000);

    await screen.findByRole('heading', { name: '10,000 members' });
    expect(screen.getAllByText(/^Walker/).length).toBeLessThan(50);
  });

  test('loads the next page when it is scrolled to its end', async () => {
    await openMemberList(60);
    await screen.findByRole('heading', { name: '60 members' });
    const list = screen.UNSAFE_getAllByType(FlatList).at(-1)!;
    expect(list.props.data).toHaveLength(50);

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(60));
  });
});

describe('a member', () => {
  test('gets a new role and team', async () => {
    const app = await openOrganization('Members');

    await app.press(/^CalmOwl/);
    await app.press('Team leader', 'radio');
    await app.press('Team: Support');
    await app.press('Sales', 'radio');
    await app.press('Save changes');

    expect(
      await screen.findByRole('button', { name: 'Team leader' }),
    ).toHaveTextContent(/^CalmOwl\s*Sales/);
  });

  test('is removed on confirmation', async () => {
    const app = await openOrganization('Members');

    await app.press(/^CalmOwl/);
    await app.press('Remove from organization');
    await app.press('Remove');

    await screen.findByText('CalmOwl removed');
    await waitFor(() =>
      expect(screen.queryByText('CalmOwl')).not.toBeOnTheScreen(),
    );
  });
});

describe('the caller', () => {
  test('cannot be removed', async () => {
    const app = await openOrganization('Members');

    await app.press(/^BlueFox/);

    await screen.findByRole('button', { name: 'Save changes' });
    expect(
      screen.queryByRole('button', { name: 'Remove from organization' }),
    ).not.toBeOnTheScreen();
  });

  test('sees why the last HR admin cannot change role', async () => {
    const app = await openOrganization('Members');

    await app.press(/^BlueFox/);
    await app.press('Employee', 'radio');
    await app.press('Save changes');

    expect(
      await screen.findByText('Make someone else an HR admin first.'),
    ).toBeOnTheScreen();
  });
});
