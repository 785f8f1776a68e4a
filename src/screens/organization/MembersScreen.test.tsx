import { screen, waitFor } from '@testing-library/react-native';
import { openOrganization } from '../../../test/openOrganization';

describe('the list', () => {
  it('is searched by alias', async () => {
    const app = await openOrganization('Members');

    await app.fill('Search by alias', 'owl');

    await screen.findByRole('heading', { name: '1 member' });
    expect(screen.getByText('CalmOwl')).toBeOnTheScreen();
  });

  it.each([
    ['Team: All teams', 'Sales'],
    ['Role: All roles', 'HR admin'],
  ])('is filtered by "%s"', async (filterName, optionName) => {
    const app = await openOrganization('Members');

    await app.press(filterName);
    await app.press(optionName, 'radio');

    await screen.findByRole('heading', { name: '1 member' });
    expect(screen.getByText('BlueFox (you)')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nobody', async () => {
    const app = await openOrganization('Members');
    await app.fill('Search by alias', 'nobody');

    await app.press('Clear filters');

    expect(await screen.findByText('CalmOwl')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 10,000 members', async () => {
    await openOrganization(
      'Members',
      ({
        server: {
          administration: { members },
        },
      }) => {
        while (members.items.length < 10_000) {
          members.add({ alias: `Walker${members.items.length}` });
        }
      },
    );

    await screen.findByRole('heading', { name: '10,000 members' });
    expect(screen.getAllByText(/^Walker/).length).toBeLessThan(50);
  });
});

describe('a member', () => {
  it('gets a new role and team', async () => {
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

  it('is removed on confirmation', async () => {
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
  it('cannot be removed', async () => {
    const app = await openOrganization('Members');

    await app.press(/^BlueFox/);

    await screen.findByRole('button', { name: 'Save changes' });
    expect(
      screen.queryByRole('button', { name: 'Remove from organization' }),
    ).not.toBeOnTheScreen();
  });

  it('is told why the last HR admin cannot step down', async () => {
    const app = await openOrganization('Members');

    await app.press(/^BlueFox/);
    await app.press('Employee', 'radio');
    await app.press('Save changes');

    expect(
      await screen.findByText('Make someone else an HR admin first.'),
    ).toBeOnTheScreen();
  });
});
