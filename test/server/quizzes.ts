import type { QuizAttempt, QuizQuestion } from '../../src/api/quizzes';
import type { Challenges } from './challenges';
import { createProblem, type Router } from './Router';

/** The questions of every quiz challenge, and the caller's attempt. */
export interface QuizState {
  questions: QuizQuestion[];
  attempt: QuizAttempt | null;
}

export function registerQuizRoutes(
  router: Router,
  challenges: Challenges,
): QuizState {
  const quiz: QuizState = {
    questions: [
      {
        id: 'question-1',
        text: 'How long do adults sleep?',
        options: ['5 hours', '8 hours'],
        correctIndex: 1,
      },
      {
        id: 'question-2',
        text: 'Which room is best?',
        options: ['Cool', 'Warm'],
        correctIndex: 0,
      },
    ],
    attempt: null,
  };

  router.route('get', '/quiz/{id}', ({ path }) => {
    const { title, state, canEdit } = challenges.find(path.id);
    const revealsAnswers = canEdit || (state === 'ended' && quiz.attempt);
    return {
      challengeId: path.id,
      title,
      isOpen: state === 'active',
      questions: quiz.questions.map(question =>
        revealsAnswers ? question : { ...question, correctIndex: undefined },
      ),
      attempt: quiz.attempt,
    };
  });

  router.route('post', '/quiz/{id}/attempt', ({ path, body: { answers } }) => {
    if (quiz.attempt) {
      throw createProblem(409, 'quizAlreadySubmitted', {
        detail: 'You have already taken this quiz.',
      });
    }
    const score = quiz.questions.filter(
      ({ correctIndex }, index) => correctIndex === answers[index],
    ).length;
    challenges.find(path.id).quizScore = score;
    quiz.attempt = { answers, score, submittedAt: new Date().toISOString() };
    return quiz.attempt;
  });
  return quiz;
}
