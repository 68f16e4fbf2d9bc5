import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { removeById, upsertById } from '@/core/collections';
import { useServices } from '@/core/services/context';
import { type CourseDraft, createNextSession } from '@/domains/course/draft';
import type { Overlap } from '@/domains/course/overlap';
import type { Schedule } from '@/domains/schedule/schema';

import { SessionCard } from './SessionCard';
import { SlotGrid } from './SlotGrid';

interface SessionListProps {
  control: Control<CourseDraft>;
  schedule: Schedule;
  courseId: string;
  overlapsBySession: ReadonlyMap<string, Overlap[]>;
}

export function SessionList({ control, schedule, courseId, overlapsBySession }: SessionListProps) {
  const { generateId, haptics } = useServices();
  const {
    field: { value: sessions, onChange: setSessions },
    fieldState,
  } = useController({ control, name: 'sessions' });
  const [isAdding, setIsAdding] = useState(false);

  function addSession(weekday: number, startPeriod: number) {
    haptics.play('selection');
    setIsAdding(false);
    const fields = { id: generateId(), courseId, weekday, startPeriod };
    setSessions([...sessions, createNextSession(schedule, sessions, fields)]);
  }

  return (
    <Section title="When">
      {sessions.map((session, index) => (
        <SessionCard
          key={session.id}
          schedule={schedule}
          session={session}
          number={index + 1}
          overlaps={overlapsBySession.get(session.id) ?? []}
          onChange={(edited) => setSessions(upsertById(sessions, [edited]))}
          onRemove={
            sessions.length > 1 ? () => setSessions(removeById(sessions, session.id)) : null
          }
        />
      ))}
      {sessions.length === 0 && <FieldError message={fieldState.error?.message} />}
      <Button
        label={sessions.length > 0 ? 'Add another time' : 'Add a time'}
        icon={Plus}
        variant="link"
        size="small"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <Sheet title="When does it start?" onClose={() => setIsAdding(false)}>
          <SlotGrid
            schedule={schedule}
            courseId={courseId}
            courseSessions={sessions}
            onSelect={addSession}
          />
        </Sheet>
      )}
    </Section>
  );
}
