import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChallengeSubmission } from '../../../api/challengeEditing';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useChallengeForm } from '../form/useChallengeForm';

interface SubmitButtonsProps {
  isPublished: boolean;
  pendingSubmission: ChallengeSubmission | undefined;
  onSubmit: (shouldPublish: boolean) => void;
}

export function SubmitButtons({
  isPublished,
  pendingSubmission,
  onSubmit,
}: SubmitButtonsProps): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = useChallengeForm();
  const { errors } = useFormState({ control });
  const isPublishing = pendingSubmission?.shouldPublish === true;
  const isSaving = pendingSubmission?.shouldPublish === false;
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Notice
          tone="danger"
          message={errors.root?.message ?? t('errors.checkFields')}
        />
      )}
      {isPublished ? (
        <Button
          label={t('actions.save')}
          isLoading={isSaving}
          onPress={() => onSubmit(false)}
        />
      ) : (
        <View className="flex-row gap-2">
          <Button
            label={t('actions.saveDraft')}
            variant="outline"
            isLoading={isSaving}
            isDisabled={isPublishing}
            onPress={() => onSubmit(false)}
            className="flex-1"
          />
          <Button
            label={t('actions.publish')}
            isLoading={isPublishing}
            isDisabled={isSaving}
            onPress={() => onSubmit(true)}
            className="flex-1"
          />
        </View>
      )}
    </>
  );
}
