import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'message' | 'onClose' | 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

/** A question. It closes before `onConfirm` runs. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, ...sheetProps } = props;

  function handleConfirm() {
    sheetProps.onClose();
    onConfirm();
  }

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </>
  );
  return <Sheet {...sheetProps} footer={footer} />;
}
