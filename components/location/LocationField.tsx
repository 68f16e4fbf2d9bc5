import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { formatPlace } from '@/domains/location/geography';
import type { Place } from '@/domains/location/schema';

import { LocationPicker } from './LocationPicker';

interface LocationFieldProps {
  value: Place | null;
  onChange: (place: Place | null) => void;
  label?: string;
  /** Shown while there is no value. */
  placeholder?: string;
}

/** A row that opens the picker above the form, which keeps its input. */
export function LocationField({
  value,
  onChange,
  label = 'Location',
  placeholder = 'None',
}: LocationFieldProps) {
  const [isPicking, setIsPicking] = useState(false);

  function handleChoose(place: Place | null) {
    onChange(place);
    setIsPicking(false);
  }

  return (
    <>
      <ListRow
        icon={MapPin}
        title={label}
        value={value ? formatPlace(value) : placeholder}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <LocationPicker
          title={label}
          value={value}
          onChoose={handleChoose}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
