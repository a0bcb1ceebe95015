import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useActionAfterClose} from '../hooks/useActionAfterClose';
import {Icon, type IconName} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Set on every action to make the sheet a single choice. */
  isSelected?: boolean;
  /** Called once the sheet is off screen, so it may navigate or open another modal. */
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({
  isVisible,
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactNode {
  const {closeThenRun, handleClosed} = useActionAfterClose(onClose);

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onClosed={handleClosed}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled">
        {actions.map(({label, onPress, ...rowProps}) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            trailing={
              rowProps.isSelected ? <Icon name="check" color="primary" /> : null
            }
            onPress={() => closeThenRun(onPress)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
