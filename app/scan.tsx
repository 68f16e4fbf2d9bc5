import { ScanScreen } from '@/components/scan/ScanScreen';

export default function ScanRoute() {
  return <ScanScreen />;
}
