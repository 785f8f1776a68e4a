import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-done';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useQuizQuery } from '../../hooks/quizzes';
import { QuizQuestions } from './components/QuizQuestions';
import { QuizResult } from './components/QuizResult';

export function QuizScreen({
  route,
}: StaticScreenProps<{ challengeId: string }>): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const query = useQuizQuery(route.params.challengeId);
  const quiz = query.data;
  if (quiz?.attempt) {
    return <QuizResult quiz={quiz} attempt={quiz.attempt} />;
  }
  if (quiz?.isOpen) {
    return <QuizQuestions quiz={quiz} />;
  }
  return (
    <Screen header={<Header title={quiz?.title ?? t('title')} />}>
      {quiz ? (
        <EmptyState
          illustration={hourglass}
          title={t('closed.title')}
          message={t('closed.message')}
          action={{ label: t('closed.action'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
