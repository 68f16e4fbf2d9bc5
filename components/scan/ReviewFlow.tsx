import { useMemo, useState } from 'react';

import { TimetableSetupForm } from '@/components/timetable/TimetableSetupForm';
import { useServices } from '@/core/services/context';
import type { PreparedImage } from '@/core/services/images';
import { addDrafts } from '@/domains/scan/addDrafts';
import type { ScannedTable } from '@/domains/scan/drafts';
import { createProvisionalSchedule, findSetupIssue } from '@/domains/scan/newTimetable';
import { useOptionalSchedule } from '@/domains/schedule/hooks';

import { DestinationField } from './DestinationField';
import { ReviewScreen } from './ReviewScreen';

interface ReviewFlowProps {
  image: PreparedImage;
  initialTable: ScannedTable;
}

/** Holds the drafts through the review and, for a new timetable, through Timetable Setup. */
export function ReviewFlow({ image, initialTable }: ReviewFlowProps) {
  const services = useServices();
  const activeSchedule = useOptionalSchedule();
  const [drafts, setDrafts] = useState(initialTable.drafts);
  const [isNewTimetable, setIsNewTimetable] = useState(activeSchedule === null);
  const [isInSetup, setIsInSetup] = useState(false);
  const table = useMemo(() => ({ ...initialTable, drafts }), [initialTable, drafts]);
  const newSchedule = useMemo(() => createProvisionalSchedule(table, services), [table, services]);

  if (isInSetup) {
    return (
      <TimetableSetupForm
        source={{
          kind: 'scan',
          periods: table.periods,
          weekCount: newSchedule.timetable.weekCount,
          findIssue: (empty) => findSetupIssue(empty, drafts),
          fillSchedule: (empty) => addDrafts(empty, drafts, services.generateId),
          onBack: () => setIsInSetup(false),
        }}
      />
    );
  }

  return (
    <ReviewScreen
      image={image}
      table={table}
      schedule={activeSchedule && !isNewTimetable ? activeSchedule : newSchedule}
      setDrafts={setDrafts}
      onSetUpTimetable={isNewTimetable ? () => setIsInSetup(true) : null}
      destinationField={
        activeSchedule && (
          <DestinationField
            activeName={activeSchedule.timetable.name}
            isNewTimetable={isNewTimetable}
            onChange={setIsNewTimetable}
          />
        )
      }
    />
  );
}
