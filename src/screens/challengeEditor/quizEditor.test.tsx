import { screen } from '@testing-library/react-native';
import { openTemplate, publishChallenge } from '../../../test/challengeEditor';
import type { TestApp } from '../../../test/renderApp';
import { createFieldProblem } from '../../../test/server/Router';

const QUIZ_TEMPLATE = /Sleep Myths Quiz/;

async function publishQuestions(app: TestApp) {
  return (await publishChallenge(app)).questions!;
}

test('adds a question', async () => {
  const app = await openTemplate(QUIZ_TEMPLATE);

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
  const app = await openTemplate(QUIZ_TEMPLATE);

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
  const app = await openTemplate(QUIZ_TEMPLATE);

  await app.press('Remove question 1');
  await app.press('Remove question');

  expect(
    (await publishQuestions(app)).map(({ correctIndex }) => correctIndex),
  ).toEqual([0, 3, 1, 1]);
});

test('keeps the correct answer when an earlier one is removed', async () => {
  const app = await openTemplate(QUIZ_TEMPLATE);

  await app.press('Remove answer A from question 1');

  expect((await publishQuestions(app))[0]).toMatchObject({
    options: ['5 to 6 hours', '7 to 9 hours', '11 hours or more'],
    correctIndex: 1,
  });
});

test('requires a new correct answer when the marked one is removed', async () => {
  const app = await openTemplate(QUIZ_TEMPLATE);

  await app.press('Remove answer C from question 1');
  await app.press('Publish');

  expect(await screen.findByText('Mark the correct answer.')).toBeOnTheScreen();
});

test('shows the server’s refusal of an answer', async () => {
  const app = await openTemplate(QUIZ_TEMPLATE);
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

test('offers no fifth answer', async () => {
  await openTemplate(QUIZ_TEMPLATE);

  expect(
    screen.queryByRole('button', { name: 'Add answer to question 1' }),
  ).not.toBeOnTheScreen();
});

test('does not offer to remove one of the last two answers', async () => {
  await openTemplate(QUIZ_TEMPLATE);

  expect(
    screen.queryByRole('button', { name: 'Remove answer A from question 4' }),
  ).not.toBeOnTheScreen();
});
