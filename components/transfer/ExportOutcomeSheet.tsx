import FileText from 'lucide-react-native/icons/file-text';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

import type { ExportOutcome } from './useExportFiles';

interface ExportOutcomeSheetProps {
  outcome: ExportOutcome;
  onRetry: () => void;
  onClose: () => void;
}

export function ExportOutcomeSheet({ outcome, onRetry, onClose }: ExportOutcomeSheetProps) {
  if (outcome.status === 'failed') {
    return (
      <ConfirmSheet
        title="Cloud drive not available"
        message="The file couldn’t be shared. Your timetables are unchanged. Check that your phone has free storage."
        confirmLabel="Try again"
        onConfirm={onRetry}
        onClose={onClose}
      />
    );
  }
  if (outcome.kind !== 'backup') return null;

  const files = outcome.fileNames.length === 1 ? 'this file' : 'these files';
  return (
    <Sheet
      title="Check your drive"
      message={`Termbell can’t see into your drive. You have a backup once you find ${files} there.`}
      layout="rows"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {outcome.fileNames.map((fileName) => (
        <ListRow key={fileName} icon={FileText} title={fileName} />
      ))}
    </Sheet>
  );
}
