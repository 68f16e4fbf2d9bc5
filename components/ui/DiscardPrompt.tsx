import { ConfirmSheet } from './ConfirmSheet';
import type { LeaveGuard } from './useLeaveGuard';

export function DiscardPrompt({ guard: { prompt } }: { guard: Pick<LeaveGuard, 'prompt'> }) {
  if (!prompt) return null;
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={prompt.discard}
      onClose={prompt.cancel}
    />
  );
}
