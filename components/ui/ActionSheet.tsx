import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends RowContentProps {
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'message' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps} layout="rows">
      {actions.map((action, index) => (
        <ListRow
          key={index}
          {...action}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
