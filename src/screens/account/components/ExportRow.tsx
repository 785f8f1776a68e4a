import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import { Row } from '../../../components/Row';
import { showToast } from '../../../components/Toast';
import { useExportAccountMutation } from '../../../hooks/account';
import { useTheme } from '../../../themes/ThemeProvider';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { mutate, isPending } = useExportAccountMutation();

  function exportAccount(): void {
    mutate(undefined, {
      onError: error => showToast(getErrorMessage(error), 'error'),
    });
  }

  return (
    <Row
      icon={Download}
      title={t('export.title')}
      subtitle={t(isPending ? 'export.progress' : 'export.subtitle')}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : undefined
      }
      onPress={isPending ? undefined : exportAccount}
    />
  );
}
