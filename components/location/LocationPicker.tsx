import { useState } from 'react';

import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { Sheet } from '@/components/ui/Sheet';
import { listCourseBuildings } from '@/domains/location/buildings';
import type { PickerStart } from '@/domains/location/mapContent';
import type { Place } from '@/domains/location/schema';
import { useOptionalSchedule } from '@/domains/schedule/hooks';

import { LocationSearch } from './LocationSearch';
import { PositionEditor } from './PositionEditor';

interface LocationPickerProps {
  title: string;
  value: Place | null;
  /** Null removes the location. The caller closes the picker. */
  onChoose: (place: Place | null) => void;
  onClose: () => void;
}

/** Two steps: find a location or a town, then set its exact position and name on the map. */
export function LocationPicker({ title, value, onChoose, onClose }: LocationPickerProps) {
  const schedule = useOptionalSchedule();
  const buildings = schedule ? listCourseBuildings(schedule) : [];
  const [mapStart, setMapStart] = useState<PickerStart | null>(null);
  const [isDirty, setIsDirty] = useState(false);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function showStep(start: PickerStart | null) {
    setMapStart(start);
    setIsDirty(Boolean(start?.place) && start?.place !== value);
  }

  const discardPrompt = { discard: onClose, cancel: () => setIsAskingToDiscard(false) };
  return (
    <>
      <Sheet
        title={title}
        layout="full"
        onClose={isDirty ? () => setIsAskingToDiscard(true) : onClose}
      >
        {mapStart ? (
          <PositionEditor
            start={mapStart}
            buildings={buildings}
            onEdit={() => setIsDirty(true)}
            onBack={() => showStep(null)}
            onConfirm={onChoose}
          />
        ) : (
          <LocationSearch
            value={value}
            buildings={buildings}
            onChoose={onChoose}
            onOpenMap={showStep}
          />
        )}
      </Sheet>
      <DiscardPrompt guard={{ prompt: isAskingToDiscard ? discardPrompt : null }} />
    </>
  );
}
