import { screen } from '@testing-library/react-native';
import { pickDate } from '../../../test/datePicker';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { getRelativeDate } from '../../../test/server/challengeFixtures';
import { createFieldProblem } from '../../../test/server/Router';

async function openEditor(template: RegExp, role: 'hr' | 'leader' = 'hr') {
  const app = await renderApp({ role });
  await app.press('Browse', 'tab');
  await app.press('New challenge');
  await app.press(template);
  return app;
}

async function publishChallenge(app: TestApp) {
  await app.press('Publish');
  await screen.findByText('Challenge published');
  return app.server.findRequests('post', '/challenges')[0]!.body as Record<
    string,
    unknown
  >;
}

describe('a new challenge', () => {
  test('is published from a template, starting tomorrow', async () => {
    const app = await openEditor(/Lights Out/);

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
    const app = await openEditor(/Lights Out/);

    await publishChallenge(app);

    expect(
      await screen.findByRole('button', { name: 'More actions' }),
    ).toBeOnTheScreen();
  });

  test('can be saved as a draft', async () => {
    const app = await openEditor(/Lights Out/);

    await app.press('Save draft');

    await screen.findByText('Draft saved. Only you can see it.');
    expect(app.server.challenges.items).toMatchObject([{ state: 'draft' }]);
  });

  test('belongs to a leader’s own team', async () => {
    const app = await openEditor(/Lights Out/, 'leader');

    expect(
      screen.queryByRole('radio', { name: 'Whole organization' }),
    ).not.toBeOnTheScreen();
    expect(await publishChallenge(app)).toMatchObject({ scope: 'team' });
  });

  test('shows the metric of the chosen kind', async () => {
    const app = await openEditor(/Start from scratch/);

    await app.press('Cycling', 'radio');

    expect(screen.getByText('Measured in kilometres')).toBeOnTheScreen();
  });

  test('keeps its duration when the start date moves', async () => {
    const app = await openEditor(/One Calm Week/);

    await app.press(/^Start date/);
    await pickDate(getRelativeDate(3));

    expect(await publishChallenge(app)).toMatchObject({
      startDate: getRelativeDate(3),
      endDate: getRelativeDate(9),
    });
  });

  test('warns when it outlasts the plan', async () => {
    const app = await openEditor(/One Calm Week/);
    expect(screen.queryByText(/ends after your plan/)).not.toBeOnTheScreen();

    await app.press('4 weeks', 'radio');

    expect(screen.getByText(/ends after your plan/)).toBeOnTheScreen();
  });
});

describe('bad input', () => {
  test('shows inline errors instead of being sent', async () => {
    const app = await openEditor(/Start from scratch/);

    await app.press('Publish');

    expect(
      await screen.findByText('Use 3 to 60 characters.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Enter a whole number from 1 to 1,400,000.'),
    ).toBeOnTheScreen();
    expect(app.server.challenges.items).toEqual([]);
  });

  test('loses the unreachable-goal error when the cap is raised', async () => {
    const app = await openEditor(/One Calm Week/);
    await app.fill('Daily cap (optional)', '5');
    await app.press('Publish');
    await screen.findByText(/the most anyone can reach is 35 min/);

    await app.fill('Daily cap (optional)', '20');

    expect(
      screen.queryByText(/the most anyone can reach/),
    ).not.toBeOnTheScreen();
  });

  test('shows the server’s refusal', async () => {
    const app = await openEditor(/Lights Out/);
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
  test('survives a failed save', async () => {
    const app = await openEditor(/Lights Out/);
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
    const app = await openEditor(/Lights Out/);
    await app.fill('Title', 'Early Nights');

    await app.press('Back');
    await app.press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Early Nights');
  });

  test('is discarded on confirmation', async () => {
    const app = await openEditor(/Lights Out/);
    await app.fill('Title', 'Early Nights');

    await app.press('Back');
    await app.press('Discard');

    expect(
      await screen.findByRole('button', { name: /Start from scratch/ }),
    ).toBeOnTheScreen();
  });
});

describe('the quiz editor', () => {
  async function publishQuestions(app: TestApp) {
    return (await publishChallenge(app)).questions as {
      text: string;
      options: string[];
      correctIndex: number;
    }[];
  }

  test('adds a question', async () => {
    const app = await openEditor(/Sleep Myths Quiz/);

    await app.press('Add question');
    await app.fill('Question 6', 'Do naps count?');
    await app.fill('Question 6, answer A', 'Yes');
    await app.fill('Question 6, answer B', 'No');
    await app.press('Question 6: answer A is correct', 'radio');

    expect((await publishQuestions(app))[5]).toEqual({
      text: 'Do naps count?',
      options: ['Yes', 'No'],
      correctIndex: 0,
    });
  });

  test('moves a question with its answers', async () => {
    const app = await openEditor(/Sleep Myths Quiz/);

    await app.press('Move question 4 up');

    expect(screen.getByLabelText('Question 3, answer B')).toHaveDisplayValue(
      'No, it disrupts it',
    );
    expect((await publishQuestions(app))[2]).toMatchObject({
      options: ['Yes, it improves it', 'No, it disrupts it'],
      correctIndex: 1,
    });
  });

  test('removes a question on confirmation', async () => {
    const app = await openEditor(/Sleep Myths Quiz/);

    await app.press('Remove question 1');
    await app.press('Remove question');

    expect(
      (await publishQuestions(app)).map(({ correctIndex }) => correctIndex),
    ).toEqual([0, 3, 1, 1]);
  });

  test('keeps the correct answer when an earlier one is removed', async () => {
    const app = await openEditor(/Sleep Myths Quiz/);

    await app.press('Remove answer A from question 1');

    expect((await publishQuestions(app))[0]).toMatchObject({
      options: ['5 to 6 hours', '7 to 9 hours', '11 hours or more'],
      correctIndex: 1,
    });
  });

  test('requires a new correct answer when the marked one is removed', async () => {
    const app = await openEditor(/Sleep Myths Quiz/);

    await app.press('Remove answer C from question 1');
    await app.press('Publish');

    expect(
      await screen.findByText('Mark the correct answer.'),
    ).toBeOnTheScreen();
  });

  test('shows the server’s refusal of an answer', async () => {
    const app = await openEditor(/Sleep Myths Quiz/);
    app.server.route('post', '/challenges', () => {
      throw createFieldProblem(
        'questions.1.options.2',
        'Answer must have something visible.',
      );
    });

    await app.press('Publish');

    expect(
      await screen.findByHintText('Answer must have something visible.'),
    ).toHaveDisplayValue('Insulin');
  });

  test('allows two to four answers', async () => {
    await openEditor(/Sleep Myths Quiz/);

    expect(
      screen.queryByRole('button', { name: 'Add answer to question 1' }),
    ).not.toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Remove answer A from question 4' }),
    ).not.toBeOnTheScreen();
  });
});
