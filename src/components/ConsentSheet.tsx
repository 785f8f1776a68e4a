import shield from '@iconify-icons/fluent-emoji-flat/shield';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../api/errorMessages';
import { Button } from './Button';
import { IllustrationTile } from './Illustration';
import { Notice } from './Notice';
import { Row } from './Row';
import { Sheet, type SheetControlProps } from './Sheet';

const DISCLOSURES = [
  { key: 'colleagues', icon: Users },
  { key: 'managers', icon: ChartColumn },
  { key: 'nobody', icon: EyeOff },
  { key: 'phone', icon: Smartphone },
] as const;

interface ConsentSheetProps extends SheetControlProps {
  isSaving: boolean;
  error: Error | null;
  onAgree: () => void;
}

/** Explains who can see which data, before a member's first join or connection. */
export function ConsentSheet({
  isSaving,
  error,
  onAgree,
  ...sheetProps
}: ConsentSheetProps): ReactElement {
  const { t } = useTranslation('consent');
  return (
    <Sheet
      {...sheetProps}
      title={t('title')}
      leading={<IllustrationTile source={shield} />}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button label={t('agree')} isLoading={isSaving} onPress={onAgree} />
          <Button
            label={t('decline')}
            variant="text"
            size="small"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <View>
        {DISCLOSURES.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`${key}.title`)}
            subtitle={t(`${key}.text`)}
          />
        ))}
      </View>
    </Sheet>
  );
}
