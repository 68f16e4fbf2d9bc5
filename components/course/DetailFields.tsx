import { type Control, useController, useWatch } from 'react-hook-form';

import { LocationField } from '@/components/location/LocationField';
import { ReminderField } from '@/components/reminder/ReminderField';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { abbreviateName } from '@/domains/course/abbreviation';
import type { CourseDraft } from '@/domains/course/draft';
import { getPlace, NO_PLACE, type Place } from '@/domains/location/schema';

interface FieldProps {
  control: Control<CourseDraft>;
}

function PlaceField({ control }: FieldProps) {
  const { field: lat } = useController({ control, name: 'course.lat' });
  const { field: lng } = useController({ control, name: 'course.lng' });
  const { field: placeName } = useController({ control, name: 'course.placeName' });

  function setPlace(place: Place | null) {
    const fields = place ?? NO_PLACE;
    lat.onChange(fields.lat);
    lng.onChange(fields.lng);
    placeName.onChange(fields.placeName);
  }

  return (
    <LocationField
      value={getPlace({ lat: lat.value, lng: lng.value, placeName: placeName.value })}
      onChange={setPlace}
    />
  );
}

function AbbreviatedNameField({ control }: FieldProps) {
  const name = useWatch({ control, name: 'course.name' }).trim();
  return (
    <FormTextField
      control={control}
      name="course.abbreviatedName"
      label="Short name"
      placeholder={name ? abbreviateName(name) : 'For narrow columns in Week'}
      autoCorrect={false}
    />
  );
}

/** Location, reminders, short name and note. */
export function DetailFields({ control }: FieldProps) {
  const { field: reminders } = useController({ control, name: 'reminders' });
  return (
    <>
      <ListGroup>
        <PlaceField control={control} />
        <ReminderField value={reminders.value} onChange={reminders.onChange} />
      </ListGroup>
      <AbbreviatedNameField control={control} />
      <FormTextField
        control={control}
        name="course.note"
        label="Note"
        placeholder="Office hours, textbook"
        multiline
      />
    </>
  );
}
