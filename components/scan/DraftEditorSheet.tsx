import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import type { PreparedImage } from '@/core/services/images';
import { createFormValues, draftFormSchema, type DraftFormValues } from '@/domains/scan/draftForm';
import type { ClassDraft } from '@/domains/scan/drafts';
import { placeDraft } from '@/domains/scan/placement';
import type { Schedule } from '@/domains/schedule/schema';

import { DraftFields } from './DraftFields';
import { PictureCrop } from './PictureCrop';
import { PictureSheet } from './PictureSheet';

interface DraftEditorSheetProps {
  draft: ClassDraft;
  image: PreparedImage;
  schedule: Schedule;
  /** How many drafts have the name of `draft`. */
  courseDraftCount: number;
  onSave: (values: DraftFormValues) => void;
  /** Null for a draft that is being added. */
  onDrop: (() => void) | null;
  onClose: () => void;
}

export function DraftEditorSheet(props: DraftEditorSheetProps) {
  const { draft, image, schedule, courseDraftCount, onSave, onDrop, onClose } = props;
  const [coveringSheet, setCoveringSheet] = useState<'picture' | 'discard' | null>(null);
  const closeCoveringSheet = () => setCoveringSheet(null);
  const { control, handleSubmit, formState } = useForm<DraftFormValues>({
    resolver: zodResolver(draftFormSchema),
    defaultValues: createFormValues(draft, schedule),
  });
  const { isDirty, errors } = formState;
  const placement = placeDraft(draft, schedule);

  return (
    <>
      <Sheet
        title={onDrop ? 'Edit class' : 'Add a class'}
        onClose={isDirty ? () => setCoveringSheet('discard') : onClose}
        footer={
          <>
            <FieldError
              message={Object.keys(errors).length > 0 ? 'Check the marked fields' : null}
            />
            <Button label="Save" onPress={() => void handleSubmit(onSave)()} />
          </>
        }
      >
        {onDrop && placement.status === 'incomplete' && (
          <Banner
            tone="danger"
            title={placement.message}
            message="Complete it below before you confirm."
            action={{ label: 'Drop it instead', onPress: onDrop }}
          />
        )}
        {draft.box && (
          <PictureCrop image={image} box={draft.box} onPress={() => setCoveringSheet('picture')} />
        )}
        <DraftFields control={control} schedule={schedule} courseDraftCount={courseDraftCount} />
        {onDrop && <Button label="Drop this class" variant="destructiveLink" onPress={onDrop} />}
      </Sheet>
      {coveringSheet === 'picture' && <PictureSheet image={image} onClose={closeCoveringSheet} />}
      {coveringSheet === 'discard' && (
        <DiscardPrompt guard={{ prompt: { discard: onClose, cancel: closeCoveringSheet } }} />
      )}
    </>
  );
}
