import { screen } from '@testing-library/react-native';
import { openTemplate, publishChallenge } from '../../../test/challengeEditor';
import { pickDate } from '../../../test/datePicker';
import { getRelativeDate } from '../../../test/server/challengeFixtures';
import { createFieldProblem } from '../../../test/server/Router';

describe('a new challenge', () => {
  test('is published from a template, starting tomorrow', async () => {
    const app = await openTemplate(/Lights Out/);

    expect(await publishChallenge(app)).toMatchObject({
      title: 'Lights Out',
      kind: 'sleep',
      goalType: 'daily',
      goal: 10,
      dailyTarget: 7,
      startDate: getRelativeDate(1),
      endDate: getRelativeDate(14),
      publish: true,
    });
  });

  test('opens on its detail screen once it is saved', async () => {
    const app = await openTemplate(/Lights Out/);

    await publishChallenge(app);

    expect(
      await screen.findByRole('button', { name: 'More actions' }),
    ).toBeOnTheScreen();
  });

  test('can be saved as a draft', async () => {
    const app = await openTemplate(/Lights Out/);

    await app.press('Save draft');

    await screen.findByText('Draft saved. Only you can see it.');
    expect(app.server.challenges.items).toMatchObject([{ state: 'draft' }]);
  });

  test('belongs to a leader’s own team', async () => {
    const app = await openTemplate(/Lights Out/, 'leader');

    expect(await publishChallenge(app)).toMatchObject({ scope: 'team' });
  });

  test('offers a leader no organization-wide audience', async () => {
    await openTemplate(/Lights Out/, 'leader');

    await screen.findByLabelText('Title');
    expect(
      screen.queryByRole('radio', { name: 'Whole organization' }),
    ).not.toBeOnTheScreen();
  });

  test('shows the metric of the chosen kind', async () => {
    const app = await openTemplate(/Start from scratch/);

    await app.press('Cycling', 'radio');

    expect(screen.getByText('Measured in kilometres')).toBeOnTheScreen();
  });

  test('keeps its duration when the start date moves', async () => {
    const app = await openTemplate(/One Calm Week/);

    await app.press(/^Start date/);
    await pickDate(getRelativeDate(3));

    expect(await publishChallenge(app)).toMatchObject({
      startDate: getRelativeDate(3),
      endDate: getRelativeDate(9),
    });
  });

  test('shows no warning when it ends within the plan', async () => {
    await openTemplate(/One Calm Week/);

    await screen.findByLabelText('Title');
    expect(screen.queryByText(/ends after your plan/)).not.toBeOnTheScreen();
  });

  test('warns when it outlasts the plan', async () => {
    const app = await openTemplate(/One Calm Week/);

    await app.press('4 weeks', 'radio');

    expect(screen.getByText(/ends after your plan/)).toBeOnTheScreen();
  });
});

describe('invalid input', () => {
  test('shows inline errors instead of being sent', async () => {
    const app = await openTemplate(/Start from scratch/);

    await app.press('Publish');

    expect(
      await screen.findByText('Use 3 to 60 characters.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Enter a whole number from 1 to 1,400,000.'),
    ).toBeOnTheScreen();
    expect(app.server.challenges.items).toEqual([]);
  });

  test('is validated again when the daily cap changes', async () => {
    const app = await openTemplate(/One Calm Week/);
    await app.fill('Daily cap (optional)', '5');
    await app.press('Publish');
    await screen.findByText(/the most anyone can reach is 35 min/);

    await app.fill('Daily cap (optional)', '20');

    expect(
      screen.queryByText(/the most anyone can reach/),
    ).not.toBeOnTheScreen();
  });

  test('shows the server’s refusal', async () => {
    const app = await openTemplate(/Lights Out/);
    app.server.route('post', '/challenges', () => {
      throw createFieldProblem('title', 'Title must have something visible.');
    });

    await app.press('Publish');

    expect(
      await screen.findByText('Title must have something visible.'),
    ).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  test('is kept after a failed save', async () => {
    const app = await openTemplate(/Lights Out/);
    await app.fill('Title', 'Early Nights');
    app.server.isReachable = false;
    await app.press('Publish');
    await screen.findByText(/reach Tallywell/);
    app.server.isReachable = true;

    expect(await publishChallenge(app)).toMatchObject({
      title: 'Early Nights',
    });
  });

  test('is kept when the user decides not to leave', async () => {
    const app = await openTemplate(/Lights Out/);
    await app.fill('Title', 'Early Nights');

    await app.press('Back');
    await app.press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Early Nights');
  });

  test('is discarded on confirmation', async () => {
    const app = await openTemplate(/Lights Out/);
    await app.fill('Title', 'Early Nights');

    await app.press('Back');
    await app.press('Discard');

    expect(
      await screen.findByRole('button', { name: /Start from scratch/ }),
    ).toBeOnTheScreen();
  });
});
