import type {ReactElement} from 'react';
import {BottomSheet, type SheetVisibility} from '../BottomSheet';
import {ListRow, type RowContent} from '../ListRow';

interface SheetAction extends RowContent {
  onPress: () => void;
}

interface ActionSheetProps extends SheetVisibility {
  title: string;
  actions: SheetAction[];
}

/** Pressing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({
  isVisible,
  onClose,
  title,
  actions,
}: ActionSheetProps): ReactElement {
  return (
    <BottomSheet isList isVisible={isVisible} title={title} onClose={onClose}>
      {actions.map((action, index) => (
        <ListRow
          key={index}
          {...action}
          hasChevron={false}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
