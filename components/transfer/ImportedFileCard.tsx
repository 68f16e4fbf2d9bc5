import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useFormatter } from '@/core/locale';
import { describeContents, describeTerm } from '@/domains/timetable/wording';
import type { ImportedFile } from '@/domains/transfer/readDocuments';

interface ImportedFileCardProps {
  file: ImportedFile;
  becomesActive: boolean;
}

/** One of several chosen files: what it holds, or why it is skipped. */
export function ImportedFileCard({ file, becomesActive }: ImportedFileCardProps) {
  const formatter = useFormatter();

  if (file.status === 'invalid') {
    const { title, message } = file.problem;
    return (
      <ListGroup>
        <ListRow
          icon={FileX}
          isDestructive
          title={`Skipped: ${file.fileName}`}
          subtitle={`${title}. ${message}`}
        />
      </ListGroup>
    );
  }

  const { schedule, notes } = file;
  const lines = [describeTerm(schedule.timetable, formatter), describeContents(schedule)];
  return (
    <ListGroup>
      <ListRow
        icon={CalendarDays}
        title={schedule.timetable.name}
        subtitle={lines.filter(Boolean).join('\n')}
        badge={becomesActive && <StatusLabel icon={CircleCheck} label="Active" tone="success" />}
      />
      {notes.map(({ title, message }, index) => (
        <ListRow key={index} title={title} subtitle={message} />
      ))}
    </ListGroup>
  );
}
