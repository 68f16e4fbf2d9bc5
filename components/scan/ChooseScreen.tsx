import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Languages from 'lucide-react-native/icons/languages';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Headers';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import type { ImageSource } from '@/core/services/images';
import { TEXT_SCRIPTS, type TextScript } from '@/core/services/textRecognizer';
import { SPACING } from '@/tokens/layout';

import { ManualBuildButton } from './ManualBuildButton';
import { PickProblemBanner } from './PickProblemBanner';
import { SourceTile } from './SourceTile';
import type { PickProblem } from './useScan';

const SCRIPT_LABELS: Record<TextScript, string> = {
  latin: 'Latin (A–Z)',
  chinese: 'Chinese',
  japanese: 'Japanese',
  korean: 'Korean',
  devanagari: 'Devanagari',
};

const SCRIPT_OPTIONS = TEXT_SCRIPTS.map((value) => ({ value, label: SCRIPT_LABELS[value] }));

interface ChooseScreenProps {
  problem?: PickProblem;
  script: TextScript;
  onScriptChange: (script: TextScript) => void;
  onPick: (source: ImageSource) => void;
}

export function ChooseScreen({ problem, script, onScriptChange, onPick }: ChooseScreenProps) {
  return (
    <Screen>
      <StackHeader title="Scan timetable" />
      <ScreenScrollView>
        <View style={styles.sources}>
          <SourceTile icon={Camera} label="Take a photo" onPress={() => onPick('camera')} />
          <SourceTile icon={Images} label="Choose a picture" onPress={() => onPick('library')} />
        </View>
        {problem && <PickProblemBanner {...problem} />}
        <ListGroup>
          <ListRow icon={FolderOpen} title="Choose a file" onPress={() => onPick('file')} />
          <SelectField
            icon={Languages}
            label="Written in"
            value={script}
            options={SCRIPT_OPTIONS}
            onChange={onScriptChange}
          />
        </ListGroup>
        <Banner
          icon={ScanLine}
          title="Get the whole week in"
          message="Include the day names and the times. A screenshot reads best. For paper, hold the phone straight and avoid glare."
        />
        <Banner
          tone="success"
          icon={ShieldCheck}
          title="Your picture stays on this phone"
          message="It’s read here, even offline, and Termbell keeps no copy."
        />
        <ManualBuildButton variant="link" />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ sources: { flexDirection: 'row', gap: SPACING.md } });
