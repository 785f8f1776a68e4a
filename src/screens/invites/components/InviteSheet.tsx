import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import type { Invite } from '../../../api/invites';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet, type SheetControlProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { runAfterSheetCloses } from '../../../components/sheetDismissal';
import { useMembership } from '../../../hooks/me';
import { useServices } from '../../../hooks/runtime';
import { formatDate } from '../../../lib/format';
import { QrCode } from './QrCode';

interface InviteSheetProps extends SheetControlProps {
  invite: Invite;
  onRevoke: () => void;
}

export function InviteSheet({
  invite,
  onRevoke,
  ...sheetProps
}: InviteSheetProps): ReactElement {
  const { t } = useTranslation('invites');
  const { textSharing } = useServices();
  const { organization } = useMembership();
  const { code, url, expiresAt } = invite;
  const copyMutation = useMutation({
    mutationFn: () => textSharing.copyText(url),
  });
  const shareMutation = useMutation({
    mutationFn: () =>
      textSharing.shareText(
        t('details.shareText', { organization: organization.name, url, code }),
      ),
  });
  const error = shareMutation.error ?? copyMutation.error;
  useAnnouncement(copyMutation.isSuccess ? t('details.copied') : undefined);

  const requestRevocation = (): void => {
    sheetProps.onClose();
    runAfterSheetCloses(onRevoke);
  };

  return (
    <Sheet
      {...sheetProps}
      title={t('details.title')}
      subtitle={t('expires', { date: formatDate(expiresAt, 'medium') })}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('details.share')}
            icon={Share}
            onPress={shareMutation.mutate}
          />
          <View className="flex-row gap-2">
            <Button
              label={t(
                copyMutation.isSuccess ? 'details.copied' : 'details.copyLink',
              )}
              icon={copyMutation.isSuccess ? Check : Link}
              variant="secondary"
              onPress={copyMutation.mutate}
              className="flex-1"
            />
            <Button
              label={t('revoke.action')}
              variant="danger"
              onPress={requestRevocation}
              className="flex-1"
            />
          </View>
        </>
      }
    >
      <View className="items-center gap-1 rounded-card bg-field p-5">
        <QrCode text={url} label={t('details.qrCode')} />
        <Text variant="title" selectable className="pt-2 tracking-widest">
          {code}
        </Text>
        <Text variant="caption" className="text-center">
          {t('details.qrHint')}
        </Text>
      </View>
    </Sheet>
  );
}
