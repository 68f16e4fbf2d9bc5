import { ChooseScreen } from './ChooseScreen';
import { FailedScanScreen } from './FailedScanScreen';
import { ReviewFlow } from './ReviewFlow';
import { useScan } from './useScan';
import { WorkingScreen } from './WorkingScreen';

export function ScanScreen() {
  const { state, script, setScript, pickAndScan, resetScan } = useScan();

  switch (state.status) {
    case 'choosing':
      return (
        <ChooseScreen
          problem={state.problem}
          script={script}
          onScriptChange={setScript}
          onPick={(source) => void pickAndScan(source)}
        />
      );
    case 'working':
      return <WorkingScreen stage={state.stage} image={state.image} onCancel={resetScan} />;
    case 'found':
      return <ReviewFlow image={state.image} initialTable={state.table} />;
    default:
      return <FailedScanScreen failure={state.status} onRetry={resetScan} />;
  }
}
