import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/errorMessages';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetControlProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The failure of the confirmed action, such as a mutation's `error`. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('components');
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {error ? (
            <Notice tone="danger" message={getErrorMessage(error)} />
          ) : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="neutral"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}
