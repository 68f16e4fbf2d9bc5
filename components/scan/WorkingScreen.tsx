import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Headers';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import type { PreparedImage } from '@/core/services/images';
import { SCAN_STAGES, type ScanStage } from '@/domains/scan/scanImage';

import { ScanningPicture } from './ScanningPicture';

const STAGE_LABELS: Record<ScanStage, string> = {
  preparing: 'Preparing the picture',
  recognizing: 'Reading the text',
  parsing: 'Finding your classes',
};

interface WorkingScreenProps {
  stage: ScanStage;
  image?: PreparedImage;
  onCancel: () => void;
}

export function WorkingScreen({ stage, image, onCancel }: WorkingScreenProps) {
  useLeaveGuard(false, onCancel);
  const stageNumber = SCAN_STAGES.indexOf(stage) + 1;

  return (
    <Screen>
      <StackHeader title="Scan timetable" onExit={onCancel} />
      <ScreenScrollView>
        <ScanningPicture uri={image?.uri} />
        <Card>
          <Text role="heading" variant="heading" aria-live="polite">
            {STAGE_LABELS[stage]}
          </Text>
          <ProgressBar label="Scanning" progress={stageNumber / (SCAN_STAGES.length + 1)} />
          <Text variant="caption" tone="muted">
            {`Step ${stageNumber} of ${SCAN_STAGES.length}. Nothing is saved until you confirm.`}
          </Text>
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </ScreenFooter>
    </Screen>
  );
}
