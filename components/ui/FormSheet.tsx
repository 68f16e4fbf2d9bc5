import { useState } from 'react';

import { DiscardPrompt } from './DiscardPrompt';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that asks before it closes while `isDirty`. */
export function FormSheet({ isDirty, onClose, ...props }: SheetProps & { isDirty: boolean }) {
  const [isAsking, setIsAsking] = useState(false);
  const prompt = { discard: onClose, cancel: () => setIsAsking(false) };
  return (
    <>
      <Sheet {...props} onClose={isDirty ? () => setIsAsking(true) : onClose} />
      {isAsking && <DiscardPrompt guard={{ prompt }} />}
    </>
  );
}
