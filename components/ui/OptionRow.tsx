import { useServices } from '@/core/services/context';

import { CheckMark } from './CheckMark';
import { describeRow, RowContent, type RowContentProps, rowStyles } from './RowContent';
import { Touchable } from './Touchable';

interface OptionRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({ role = 'radio', isChecked, onPress, ...content }: OptionRowProps) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.play('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={describeRow(content)}
      aria-checked={isChecked}
      onPress={handlePress}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}
