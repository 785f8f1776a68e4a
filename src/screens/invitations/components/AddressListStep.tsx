import mailbox from '@iconify-icons/fluent-emoji-flat/open-mailbox-with-raised-flag';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { PlanExpiredNotice } from '../../../components/PlanExpiredNotice';
import { Screen } from '../../../components/Screen';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { usePreviewInvitationsMutation } from '../../../hooks/invitations';
import { useFilePreview } from '../useFilePreview';
import type { PreviewedList } from './PreviewStep';

/** The field scrolls beyond `maxHeight`, so that the controls below it stay in view. */
const FIELD_STYLE = { minHeight: 140, maxHeight: 220 };

interface AddressListStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onPreviewed: (list: PreviewedList) => void;
}

export function AddressListStep({
  text,
  onChangeText,
  onPreviewed,
}: AddressListStepProps): ReactElement {
  const { t } = useTranslation('invitations');
  const navigation = useNavigation();
  const previewMutation = usePreviewInvitationsMutation();
  const filePreview = useFilePreview(onPreviewed);
  const [textError, setTextError] = useState<string>();

  const previewText = (): void => {
    if (text.trim() === '') {
      setTextError(t('addressesRequired'));
      return;
    }
    previewMutation.mutate(text, {
      onSuccess: preview => onPreviewed({ text, preview }),
      onError: error => setTextError(getErrorMessage(error)),
    });
  };

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          actions={
            <IconButton
              icon={History}
              label={t('history.title')}
              onPress={() => navigation.navigate('SentInvitations')}
            />
          }
        />
      }
      footer={
        <Button
          label={t('review')}
          isLoading={previewMutation.isPending}
          onPress={previewText}
        />
      }
    >
      <PlanExpiredNotice />
      <SummaryCard
        illustration={mailbox}
        title={t('intro.title')}
        message={t('intro.message')}
      >
        <TextField
          label={t('addresses')}
          placeholder={t('addressesPlaceholder')}
          hint={t('addressesHint')}
          error={textError}
          value={text}
          onChangeText={newText => {
            setTextError(undefined);
            onChangeText(newText);
          }}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={FIELD_STYLE}
        />
      </SummaryCard>
      <Card title={t('fileTitle')}>
        <Text variant="caption" className="-mt-2">
          {t('fileHint')}
        </Text>
        {filePreview.errorMessage !== null && (
          <Notice tone="danger" message={filePreview.errorMessage} />
        )}
        <Button
          label={t('pickFile')}
          icon={FileSpreadsheet}
          variant="secondary"
          isLoading={filePreview.isPending}
          onPress={filePreview.pickFile}
        />
      </Card>
    </Screen>
  );
}
