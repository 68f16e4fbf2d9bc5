import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/core/services/context';
import type { Coordinates } from '@/core/services/deviceLocation';
import type { Building, CourseRooms } from '@/domains/location/buildings';
import { formatCoordinates, roundCoordinates } from '@/domains/location/geography';
import { createPickerContent, type PickerStart } from '@/domains/location/mapContent';
import { type Place, placeFieldsSchema } from '@/domains/location/schema';
import { SCREEN_INSET, SPACING } from '@/tokens/layout';

import { MapCanvas } from './MapCanvas';

/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

interface PositionEditorProps {
  start: PickerStart;
  buildings: Building<CourseRooms>[];
  onEdit: () => void;
  onBack: () => void;
  onConfirm: (place: Place) => void;
}

export function PositionEditor({
  start,
  buildings,
  onEdit,
  onBack,
  onConfirm,
}: PositionEditorProps) {
  const { haptics } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(start.place ?? null);
  const [name, setName] = useState(start.place?.placeName ?? '');
  const parsedName = placeFieldsSchema.shape.placeName.safeParse(name);

  function handlePositionPress(pressedPosition: Coordinates) {
    haptics.play('selection');
    setPosition(pressedPosition);
    onEdit();
  }

  function handleNameChange(text: string) {
    setName(text);
    onEdit();
  }

  function handleConfirm() {
    if (!position || !parsedName.success) return;
    onConfirm({
      ...roundCoordinates(position, COORDINATE_DECIMAL_COUNT),
      placeName: parsedName.data,
    });
  }

  return (
    <>
      <MapCanvas
        content={createPickerContent(start, buildings, position)}
        accessibilityLabel={position ? `Map with a pin at ${formatCoordinates(position)}` : 'Map'}
        onPositionPress={handlePositionPress}
      />
      <View style={styles.form}>
        {position ? (
          <TextField
            label="Name"
            placeholder="Such as Science Hall"
            value={name}
            onChangeText={handleNameChange}
            error={parsedName.error?.issues[0]?.message}
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={handleConfirm}
          />
        ) : (
          <StatusLabel
            icon={Pointer}
            label="Zoom in and tap the building’s position. A pasted map link is more exact."
          />
        )}
        <View style={styles.actions}>
          <IconButton icon={ChevronLeft} label="Back to search" variant="inset" onPress={onBack} />
          <View style={styles.confirm}>
            <Button label="Use location" isDisabled={!position} onPress={handleConfirm} />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingHorizontal: SCREEN_INSET, paddingTop: SPACING.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  confirm: { flex: 1 },
});
