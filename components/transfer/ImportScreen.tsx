import { useState } from 'react';

import { TimetableSetupForm } from '@/components/timetable/TimetableSetupForm';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { findImportRequest, type ImportRequest } from '@/domains/transfer/importRequests';

import { ChooseFileScreen } from './ChooseFileScreen';
import { ImportNotes } from './ImportNotes';
import { RestoreScreen } from './RestoreScreen';
import { useImportedFiles } from './useImportedFiles';

function RequestedImport({ request }: { request: ImportRequest }) {
  const files = useImportedFiles(request);
  const file = files?.[0];

  if (!file) {
    return (
      <Screen>
        <StackHeader title="Import timetable" exit="close" />
        <LoadingState label="Reading…" />
      </Screen>
    );
  }
  if (files.length > 1) return <RestoreScreen files={files} />;
  if (file.status === 'invalid') return <ChooseFileScreen refusedFile={file} />;
  return (
    <TimetableSetupForm source={{ kind: 'file', schedule: file.schedule }}>
      <ImportNotes notes={file.notes} />
    </TimetableSetupForm>
  );
}

/** Keeps the request that it was mounted with, so give it `requestId` as its key too. */
export function ImportScreen({ requestId }: { requestId: string }) {
  const [request] = useState(() => findImportRequest(requestId));
  return request ? <RequestedImport request={request} /> : <ChooseFileScreen />;
}
