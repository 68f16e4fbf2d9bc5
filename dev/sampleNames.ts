/** The files in dev/samples/, without their extension. */
export const SAMPLE_NAMES = ['typical', 'edge-cases', 'large', 'with-changes'] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];
