import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { describeOverlaps, type Overlap } from '@/domains/course/overlap';
import { type Session, sessionSchema } from '@/domains/course/schema';
import { suggestCustomTimes } from '@/domains/course/slots';
import { NO_PLACE } from '@/domains/location/schema';
import type { Schedule } from '@/domains/schedule/schema';
import { SPACING } from '@/tokens/layout';

import { hasOverrides, SessionOverrides } from './SessionOverrides';
import { SessionTimeField } from './SessionTimeField';
import { WeekdayField } from './WeekdayField';
import { WeeksField } from './WeeksField';

interface SessionCardProps {
  schedule: Schedule;
  session: Session;
  /** The session's position in the editor, from 1. */
  number: number;
  overlaps: readonly Overlap[];
  onChange: (session: Session) => void;
  /** Null for the course's only session. */
  onRemove: (() => void) | null;
}

export function SessionCard({
  schedule,
  session,
  number,
  overlaps,
  onChange,
  onRemove,
}: SessionCardProps) {
  const { weekCount, firstWeekday } = schedule.timetable;
  const [showsOverrides, setShowsOverrides] = useState(() => hasOverrides(session));
  const issues = sessionSchema.safeParse(session).error?.issues ?? [];
  const findError = (field: keyof Session) => issues.find(({ path }) => path[0] === field)?.message;
  const updateSession = (fields: Partial<Session>) => onChange({ ...session, ...fields });

  function toggleOverrides() {
    if (showsOverrides) updateSession({ classroom: null, instructor: null, ...NO_PLACE });
    setShowsOverrides(!showsOverrides);
  }

  return (
    <Card isFlush role="group" aria-label={`Class time ${number}`} style={styles.card}>
      <WeekdayField
        value={session.weekday}
        firstWeekday={firstWeekday}
        onChange={(weekday) => updateSession({ weekday })}
      />
      <SessionTimeField
        value={session}
        periods={schedule.periods}
        suggestions={suggestCustomTimes(schedule, session)}
        error={findError('customEnd')}
        onChange={updateSession}
      />
      <WeeksField
        weeks={session.weeks}
        weekCount={weekCount}
        error={findError('weeks')}
        onChange={(weeks) => updateSession({ weeks })}
      />
      {overlaps.length > 0 && (
        <Banner tone="warning" title={describeOverlaps(overlaps, weekCount)} />
      )}
      {showsOverrides && (
        <SessionOverrides
          session={session}
          errors={{ classroom: findError('classroom'), instructor: findError('instructor') }}
          onChange={updateSession}
        />
      )}
      {onRemove && (
        <View style={styles.footer}>
          <View style={styles.footerLink}>
            <Button
              label={showsOverrides ? 'Same as the course' : 'Different room or instructor'}
              variant="link"
              size="small"
              onPress={toggleOverrides}
            />
          </View>
          <IconButton
            icon={Trash}
            variant="plain"
            tone="muted"
            label={`Remove class time ${number}`}
            onPress={onRemove}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.xs },
  footerLink: { flex: 1, paddingLeft: SPACING.xs },
});
