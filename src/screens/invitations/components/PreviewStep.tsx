import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import mailbox from '@iconify-icons/fluent-emoji-flat/open-mailbox-with-raised-flag';
import triangularFlag from '@iconify-icons/fluent-emoji-flat/triangular-flag';
import warning from '@iconify-icons/fluent-emoji-flat/warning';
import { usePreventRemove } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errorMessages';
import type {
  InvitationBatch,
  InvitationPreview,
} from '../../../api/invitations';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { StatTiles } from '../../../components/StatTiles';
import { SummaryCard } from '../../../components/SummaryCard';
import type { Mutation } from '../../../hooks/invalidatingMutation';
import { toCountOptions } from '../../../i18n/countOptions';
import { formatNumber } from '../../../lib/format';
import { ErrorsCard, InviteesCard, NewTeamsCard } from './PreviewCards';

/** A list of addresses, and what the server would do with it. */
export interface PreviewedList {
  text: string;
  preview: InvitationPreview;
}

interface PreviewStepProps {
  list: PreviewedList;
  sendMutation: Mutation<string, InvitationBatch>;
  onBack: () => void;
}

export function PreviewStep({
  list: { text, preview },
  sendMutation,
  onBack,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation('invitations');
  const {
    invitationCount,
    duplicateCount,
    errorCount,
    newTeamNames,
    dailyLimit,
  } = preview;
  const isOverLimit = invitationCount > dailyLimit;
  // Every way back, including Android's button and the iOS swipe, returns to the list.
  usePreventRemove(true, onBack);
  return (
    <Screen
      header={<Header title={t('preview.title')} />}
      footer={
        <>
          {sendMutation.error && (
            <Notice
              tone="danger"
              message={getErrorMessage(sendMutation.error)}
            />
          )}
          {isOverLimit && (
            <Notice
              tone="warning"
              message={t('preview.overLimit', {
                value: formatNumber(dailyLimit),
              })}
            />
          )}
          {invitationCount === 0 || isOverLimit ? (
            <Button label={t('preview.edit')} onPress={onBack} />
          ) : (
            <Button
              label={t('preview.send', toCountOptions(invitationCount))}
              icon={Send}
              isLoading={sendMutation.isPending}
              onPress={() => sendMutation.mutate(text)}
            />
          )}
        </>
      }
    >
      <SummaryCard
        illustration={mailbox}
        title={t('preview.ready', toCountOptions(invitationCount))}
        message={t(
          invitationCount === 0 ? 'preview.emptyMessage' : 'preview.message',
        )}
      >
        <StatTiles
          stats={[
            {
              illustration: triangularFlag,
              value: newTeamNames.length,
              label: t('preview.newTeams', { count: newTeamNames.length }),
            },
            {
              illustration: clipboard,
              value: duplicateCount,
              label: t('preview.duplicates', { count: duplicateCount }),
            },
            {
              illustration: warning,
              value: errorCount,
              label: t('preview.errors', { count: errorCount }),
            },
          ]}
        />
      </SummaryCard>
      {errorCount > 0 && <ErrorsCard preview={preview} />}
      {newTeamNames.length > 0 && <NewTeamsCard preview={preview} />}
      {invitationCount > 0 && <InviteesCard preview={preview} />}
    </Screen>
  );
}
