import ImageOff from 'lucide-react-native/icons/image-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import type { ScanFailure } from '@/domains/scan/scanImage';

import { ManualBuildButton } from './ManualBuildButton';

const FAILURES = {
  noTable: {
    icon: ScanSearch,
    title: 'No timetable detected',
    message:
      'Use a sharp picture that shows the day names and the times, and check the “Written in” setting.',
  },
  unreadable: {
    icon: ImageOff,
    title: 'Couldn’t read that picture',
    message: 'The file may be damaged, or not a picture. Try a screenshot of it instead.',
  },
};

interface FailedScanScreenProps {
  failure: ScanFailure;
  onRetry: () => void;
}

export function FailedScanScreen({ failure, onRetry }: FailedScanScreenProps) {
  return (
    <Screen>
      <StackHeader title="Scan timetable" />
      <ScreenScrollView>
        <EmptyState {...FAILURES[failure]} tone="warning">
          <Button label="Try again" onPress={onRetry} />
          <ManualBuildButton variant="secondary" />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
