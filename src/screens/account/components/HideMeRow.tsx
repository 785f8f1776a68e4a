import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errorMessages';
import { SwitchRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useMembership, useUpdateMeMutation } from '../../../hooks/me';

export function HideMeRow(): ReactElement {
  const { t } = useTranslation('account');
  const { member } = useMembership();
  const { mutate, isPending, variables } = useUpdateMeMutation();
  const pendingValue = isPending ? variables.isHidden : null;
  return (
    <>
      <SwitchRow
        icon={EyeOff}
        title={t('hide.title')}
        value={pendingValue ?? member.isHidden}
        isDisabled={isPending}
        onChange={isHidden =>
          mutate(
            { isHidden },
            { onError: error => showToast(getErrorMessage(error), 'error') },
          )
        }
      />
      <Text variant="caption" className="pb-2 pl-12">
        {t('hide.subtitle')}
      </Text>
    </>
  );
}
