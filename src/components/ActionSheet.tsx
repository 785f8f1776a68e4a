import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './Row';
import { Sheet, type SheetControlProps } from './Sheet';
import { runAfterSheetCloses } from './sheetDismissal';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions: readonly SheetAction[];
}

/** A menu. It closes before the chosen action runs, so an action may open another sheet. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <Row
            key={label}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              runAfterSheetCloses(onPress);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
