import { Banner } from '@/components/ui/Banner';
import { formatDuration } from '@/core/text';

import type { PeriodDraft } from './usePeriodDraft';

/** The draft's conflict, or else its effect on the later periods. */
export function PeriodDraftFeedback({ draft }: { draft: PeriodDraft }) {
  const { issue, shift } = draft;

  if (issue) {
    const overlapsNext = issue.kind === 'overlap' && issue.index === draft.index;
    const action = { label: 'Move later periods too', onPress: draft.moveLaterPeriods };
    return (
      <Banner tone="danger" title={issue.message} action={overlapsNext ? action : undefined} />
    );
  }

  if (!draft.isValid || shift === 0) return null;
  const direction = shift > 0 ? 'later' : 'earlier';
  return (
    <Banner
      title={`The next periods start ${formatDuration(Math.abs(shift))} ${direction}`}
      message="Their classes move with them."
    />
  );
}
