import locked from '@iconify-icons/fluent-emoji-flat/locked';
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
import { useEditableChallengeQuery } from '../../hooks/challengeEditing';
import { useIsHr } from '../../hooks/roles';
import { ChallengeForm } from './components/ChallengeForm';
import type { ChallengeFormValues } from './form/challengeSchema';
import {
  getBlankValues,
  getDuplicateValues,
  getStoredValues,
  getTemplateValues,
} from './form/initialValues';
import type { TemplateId } from './form/templates';

/** At most one parameter is set. With none, the form is blank. */
type ChallengeEditorProps = StaticScreenProps<{
  challengeId?: string;
  duplicateOfId?: string;
  templateId?: TemplateId;
}>;

function useWidestScope(): ChallengeFormValues['scope'] {
  return useIsHr() ? 'org' : 'team';
}

function StoredChallengeEditor({
  id,
  isDuplicate,
}: {
  id: string;
  isDuplicate: boolean;
}): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const widestScope = useWidestScope();
  const query = useEditableChallengeQuery(id);
  const { data } = query;

  if (data && isDuplicate) {
    return (
      <ChallengeForm
        initialValues={getDuplicateValues(data, widestScope)}
        existing={null}
      />
    );
  }
  if (data?.challenge.canEdit) {
    return (
      <ChallengeForm
        initialValues={getStoredValues(data)}
        existing={data.challenge}
      />
    );
  }
  return (
    <Screen
      header={<Header title={t(isDuplicate ? 'title.create' : 'title.edit')} />}
    >
      {data ? (
        <EmptyState
          illustration={locked}
          title={t('locked.title')}
          message={t(
            data.challenge.state === 'ended'
              ? 'locked.ended'
              : 'locked.notManager',
          )}
          action={{ label: t('locked.action'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

export function ChallengeEditorScreen({
  route,
}: ChallengeEditorProps): ReactElement {
  const { challengeId, duplicateOfId, templateId } = route.params;
  const widestScope = useWidestScope();
  const storedId = challengeId ?? duplicateOfId;
  if (storedId) {
    return <StoredChallengeEditor id={storedId} isDuplicate={!challengeId} />;
  }
  const initialValues = templateId
    ? getTemplateValues(templateId, widestScope)
    : getBlankValues(widestScope);
  return <ChallengeForm initialValues={initialValues} existing={null} />;
}
