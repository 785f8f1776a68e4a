import { screen } from '@testing-library/react-native';
import { openJoinedChallenge } from '../../../test/openChallenge';
import type { TestApp } from '../../../test/renderApp';
import { createParticipation } from '../../../test/server/challengeFixtures';

const QUIZ = {
  title: 'Sleep Myths',
  kind: 'quiz',
  goal: 2,
  questionCount: 2,
} as const;
const ATTEMPT = {
  answers: [1, 1],
  score: 1,
  submittedAt: '2027-01-10T09:00:00Z',
};

async function startQuiz() {
  const app = await openJoinedChallenge(QUIZ);
  await app.press('Take quiz');
  await screen.findByText('Question 1 of 2');
  return app;
}

async function answerQuestions(app: TestApp) {
  await app.press('8 hours', 'radio');
  await app.press('Next');
  await app.press('Warm', 'radio');
}

test('Next is disabled until an answer is chosen', async () => {
  await startQuiz();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('submitting shows the score', async () => {
  const app = await startQuiz();
  await answerQuestions(app);

  await app.press('Submit answers');

  expect(await screen.findByText('1 of 2 correct')).toBeVisible();
});

test('an earlier question keeps its answer', async () => {
  const app = await startQuiz();
  await answerQuestions(app);

  await app.press('Previous');

  expect(screen.getByRole('radio', { name: '8 hours' })).toBeChecked();
});

test('answers are kept after a failed submission', async () => {
  const app = await startQuiz();
  await answerQuestions(app);
  app.server.isReachable = false;
  await app.press('Submit answers');
  await screen.findByRole('alert');
  app.server.isReachable = true;

  await app.press('Submit answers');

  await screen.findByText('1 of 2 correct');
  expect(app.server.quiz.attempt?.answers).toEqual([1, 1]);
});

test('an attempt from another phone is shown instead of a second one', async () => {
  const app = await startQuiz();
  await answerQuestions(app);
  app.server.quiz.attempt = { ...ATTEMPT, score: 2 };

  await app.press('Submit answers');

  expect(await screen.findByText('2 of 2 correct')).toBeVisible();
});

test('leaving with answers requires confirmation', async () => {
  const app = await startQuiz();
  await app.press('8 hours', 'radio');

  await app.press('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeVisible();
});

test('a score above the goal is not shown as a fraction of it', async () => {
  await openJoinedChallenge({
    ...QUIZ,
    goal: 1,
    quizScore: 2,
    participation: createParticipation({ total: 2 }),
  });

  expect(screen.getByLabelText('2 correct, with a goal of 1')).toBeVisible();
});

test('an ended quiz does not offer Take quiz', async () => {
  await openJoinedChallenge({ ...QUIZ, state: 'ended' });

  expect(
    screen.queryByRole('button', { name: 'Take quiz' }),
  ).not.toBeOnTheScreen();
});

test('the answers are reviewed once the challenge has ended', async () => {
  const app = await openJoinedChallenge(
    { ...QUIZ, state: 'ended', quizScore: 1 },
    {
      prepare: ({ server }) => Object.assign(server.quiz, { attempt: ATTEMPT }),
    },
  );

  await app.press('See your score');

  expect(await screen.findByText('You chose: Warm')).toBeVisible();
  expect(screen.getByText('The answer: Cool')).toBeVisible();
});
