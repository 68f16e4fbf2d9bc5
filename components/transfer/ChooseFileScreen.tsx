import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/core/text';
import type { FileProblem } from '@/domains/transfer/parseResult';

import { useImportFiles } from './useImportFiles';

interface ChooseFileScreenProps {
  refusedFile?: { fileName: string; problem: FileProblem };
}

/** The import screen before a file is chosen, or after one was refused. */
export function ChooseFileScreen({ refusedFile }: ChooseFileScreenProps) {
  const importFiles = useImportFiles('replace');
  return (
    <Screen>
      <StackHeader title="Import timetable" exit="close" />
      <ScreenScrollView>
        {refusedFile ? (
          <EmptyState icon={FileX} tone="danger" {...refusedFile.problem}>
            <Text variant="caption" tone="muted" isCentered>
              {joinDetails(refusedFile.fileName, 'Nothing was imported')}
            </Text>
          </EmptyState>
        ) : (
          <EmptyState
            icon={FileDown}
            title="Open a timetable file"
            message="Choose a .fc file from a friend or a backup, or an .ics calendar from your university."
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={refusedFile ? 'Choose another file' : 'Choose a file'}
          onPress={importFiles}
        />
      </ScreenFooter>
    </Screen>
  );
}
