import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/core/services/context';
import { formatCount } from '@/core/text';
import type { ExportState } from '@/domains/calendar/exporter';
import { planEvents } from '@/domains/calendar/planEvents';
import { useSchedule } from '@/domains/schedule/hooks';

import { EXPORT_LABELS } from './exportLabels';
import type { CalendarActions } from './useCalendarActions';

function describeState(state: ExportState, classCount: number): string {
  switch (state.status) {
    case 'denied':
      return 'Termbell needs full access to your calendar to add classes and to update them later. You can allow it in your phone’s settings.';
    case 'unreadable':
      return 'Your timetable is unchanged.';
    case 'notExported':
      if (classCount === 0)
        return 'Add a course first, then put its classes in your phone’s calendar.';
      return `Put this term’s ${formatCount(classCount, 'class', 'classes')} in a calendar named Courses on your phone.`;
    case 'upToDate':
      return `${formatCount(state.eventCount, 'event is', 'events are')} in your Courses calendar.`;
    case 'outOfDate':
      return `The ${formatCount(state.eventCount, 'event')} in your Courses calendar no longer match this timetable. Overwrite to update them.`;
  }
}

interface ExportCardProps {
  actions: CalendarActions;
  onRemove: () => void;
}

function ExportButtons({
  actions,
  onRemove,
  hasClasses,
}: ExportCardProps & { hasClasses: boolean }) {
  const { links } = useServices();
  switch (actions.state?.status) {
    case 'denied':
      return (
        <>
          <Button label="Open settings" onPress={() => void links.openAppSettings()} />
          <Button label="Export" variant="secondary" isDisabled onPress={actions.startExport} />
        </>
      );
    case 'unreadable':
      return <Button label="Retry" onPress={() => void actions.requestAccess()} />;
    case 'notExported':
      return <Button label="Export" isDisabled={!hasClasses} onPress={actions.startExport} />;
    default:
      return (
        <>
          <Button
            label="Overwrite"
            variant={actions.state?.status === 'outOfDate' ? 'primary' : 'secondary'}
            onPress={actions.startExport}
          />
          <Button label="Remove exported events" variant="destructiveLink" onPress={onRemove} />
        </>
      );
  }
}

export function ExportCard({ actions, onRemove }: ExportCardProps) {
  const { state, progress } = actions;
  const classCount = planEvents(useSchedule()).length;

  if (progress) {
    return (
      <Card>
        <Text font="semibold">{`${progress.label}… ${progress.percent}%`}</Text>
        <ProgressBar label={progress.label} progress={progress.percent / 100} />
        <Text variant="caption" tone="muted">
          Keep Termbell open until this finishes.
        </Text>
      </Card>
    );
  }
  if (!state) {
    return (
      <Card>
        <LoadingState label="Checking your calendar" />
      </Card>
    );
  }

  const { icon, tone, label } = EXPORT_LABELS[state.status];
  return (
    <Card>
      <EmptyState icon={icon} tone={tone} title={label} message={describeState(state, classCount)}>
        <ExportButtons actions={actions} onRemove={onRemove} hasClasses={classCount > 0} />
      </EmptyState>
    </Card>
  );
}
