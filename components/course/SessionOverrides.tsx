import DoorOpen from 'lucide-react-native/icons/door-open';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { LocationField } from '@/components/location/LocationField';
import { TextField } from '@/components/ui/TextField';
import type { Session } from '@/domains/course/schema';
import { getPlace, NO_PLACE } from '@/domains/location/schema';
import { SPACING } from '@/tokens/layout';

interface SessionOverridesProps {
  session: Session;
  errors: { classroom?: string; instructor?: string };
  onChange: (fields: Partial<Session>) => void;
}

export function hasOverrides(session: Session): boolean {
  return Boolean(session.classroom ?? session.instructor ?? getPlace(session));
}

/** The room, instructor and location that one session has in place of its course's. */
export function SessionOverrides({ session, errors, onChange }: SessionOverridesProps) {
  return (
    <>
      <TextField
        label="Room for this time"
        placeholder="Same room"
        isLabelHidden
        icon={DoorOpen}
        autoCorrect={false}
        value={session.classroom ?? ''}
        error={errors.classroom}
        onChangeText={(classroom) => onChange({ classroom })}
      />
      <TextField
        label="Instructor for this time"
        placeholder="Same instructor"
        isLabelHidden
        icon={User}
        autoCapitalize="words"
        autoCorrect={false}
        value={session.instructor ?? ''}
        error={errors.instructor}
        onChangeText={(instructor) => onChange({ instructor })}
      />
      <View style={styles.row}>
        <LocationField
          label="Location for this time"
          placeholder="Same"
          value={getPlace(session)}
          onChange={(place) => onChange(place ?? NO_PLACE)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { margin: -SPACING.sm } });
