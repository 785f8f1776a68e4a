import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { PlanExpiredNotice } from '../../../components/PlanExpiredNotice';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import {
  useDeleteDraftMutation,
  useSaveChallengeMutation,
} from '../../../hooks/challengeEditing';
import { applyChallengeErrors } from '../form/applyChallengeErrors';
import {
  activeChallengeSchema,
  challengeSchema,
  type ChallengeFormValues,
} from '../form/challengeSchema';
import { AboutSection } from './AboutSection';
import { AudienceSection } from './AudienceSection';
import { ChallengePreview } from './ChallengePreview';
import { DatesSection } from './DatesSection';
import { DeleteDraftButton } from './DeleteDraftButton';
import { GoalSection } from './GoalSection';
import { KindSection } from './KindSection';
import { QuestionsSection } from './QuestionsSection';
import { SubmitButtons } from './SubmitButtons';

interface ChallengeFormProps {
  initialValues: ChallengeFormValues;
  /** The challenge to update, or null to create one. */
  existing: Challenge | null;
}

export function ChallengeForm({
  initialValues,
  existing,
}: ChallengeFormProps): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const saveMutation = useSaveChallengeMutation();
  const deleteMutation = useDeleteDraftMutation();
  const isActive = existing?.state === 'active';
  const isPublished = existing !== null && existing.state !== 'draft';
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(isActive ? activeChallengeSchema : challengeSchema),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });

  // Navigation waits for a render, so that `DiscardGuard` is inactive by then.
  const savedId = saveMutation.data?.id;
  const isDeleted = deleteMutation.isSuccess;
  useEffect(() => {
    if (savedId || isDeleted) {
      navigation.dispatch(StackActions.popToTop());
    }
    if (savedId) {
      navigation.navigate('ChallengeDetail', { challengeId: savedId });
    }
  }, [navigation, savedId, isDeleted]);

  const submitForm = (shouldPublish: boolean): Promise<void> =>
    form.handleSubmit(definition => {
      const unpublishedResult = isPublished ? 'changes' : 'draft';
      saveMutation.mutate(
        { existing, definition, shouldPublish },
        {
          onSuccess: () =>
            showToast(
              t(`saved.${shouldPublish ? 'published' : unpublishedResult}`),
            ),
          onError: error => applyChallengeErrors(error, form),
        },
      );
    })();

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <Header
            title={t(existing ? 'title.edit' : 'title.create')}
            actions={
              existing?.state === 'draft' && (
                <DeleteDraftButton draft={existing} mutation={deleteMutation} />
              )
            }
          />
        }
        footer={
          <SubmitButtons
            isPublished={isPublished}
            pendingSubmission={
              saveMutation.isPending ? saveMutation.variables : undefined
            }
            onSubmit={submitForm}
          />
        }
      >
        {!isPublished && <PlanExpiredNotice />}
        <ChallengePreview />
        {isActive ? (
          <>
            <Notice message={t('activeNotice')} />
            <AboutSection isTitleOnly />
            <GoalSection isGoalOnly />
          </>
        ) : (
          <>
            <KindSection />
            <AboutSection />
            <DatesSection />
            {kind === 'quiz' && <QuestionsSection />}
            <GoalSection />
            <AudienceSection />
          </>
        )}
        <DiscardGuard
          isDirty={form.formState.isDirty && !savedId && !isDeleted}
        />
      </Screen>
    </FormProvider>
  );
}
