import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileDown from 'lucide-react-native/icons/file-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSchedule } from '@/domains/schedule/hooks';

import { BackupSheet } from './BackupSheet';
import { ExportOutcomeSheet } from './ExportOutcomeSheet';
import { useExportFiles } from './useExportFiles';
import { useImportFiles } from './useImportFiles';

export function TransferOptions() {
  const { timetable } = useSchedule();
  const importFiles = useImportFiles();
  const { exportFiles, outcome, clearOutcome } = useExportFiles();
  const [isBackupSheetOpen, setIsBackupSheetOpen] = useState(false);

  return (
    <>
      <Section
        title="Share"
        footnote={`Both send the classes of ${timetable.name}. Your own events are left out.`}
      >
        <ListGroup>
          <ListRow
            icon={Share2}
            title="Share .fc file"
            subtitle="For a friend with Termbell. Includes course notes and class reminders."
            onPress={() => exportFiles('share')}
          />
          <ListRow
            icon={CalendarArrowUp}
            title="Export .ics file"
            subtitle="For Google Calendar, Outlook and other calendar apps."
            onPress={() => exportFiles('calendar')}
          />
        </ListGroup>
      </Section>
      <Section
        title="Back up and import"
        footnote="Your timetables are stored only on this phone. Back them up before you change phones or remove the app."
      >
        <ListGroup>
          <ListRow
            icon={CloudUpload}
            title="Back up to cloud drive"
            subtitle="One file for each timetable, with everything in it."
            onPress={() => setIsBackupSheetOpen(true)}
          />
          <ListRow
            icon={FileDown}
            title="Import .fc or .ics"
            subtitle="From a backup, a friend or your university. Nothing is replaced."
            onPress={importFiles}
          />
        </ListGroup>
      </Section>
      {isBackupSheetOpen && (
        <BackupSheet
          onConfirm={() => exportFiles('backup')}
          onClose={() => setIsBackupSheetOpen(false)}
        />
      )}
      {outcome && (
        <ExportOutcomeSheet
          outcome={outcome}
          onRetry={() => exportFiles(outcome.kind)}
          onClose={clearOutcome}
        />
      )}
    </>
  );
}
