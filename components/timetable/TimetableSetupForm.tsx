import type { PropsWithChildren } from 'react';

import type { Schedule } from '@/domains/schedule/schema';

import { FileSetup } from './FileSetup';
import { type ScanSource, TemplateSetup } from './TemplateSetup';

type SetupSource =
  { kind: 'blank' } | { kind: 'file'; schedule: Schedule } | ({ kind: 'scan' } & ScanSource);

/** The Timetable Setup screen. It saves and leads to Week. `children` are notes above the preview. */
export function TimetableSetupForm({
  source,
  children,
}: PropsWithChildren<{ source: SetupSource }>) {
  if (source.kind === 'file') return <FileSetup schedule={source.schedule}>{children}</FileSetup>;
  return (
    <TemplateSetup scan={source.kind === 'scan' ? source : undefined}>{children}</TemplateSetup>
  );
}
