/** Ends the notes of every exported event. Event ids change with a sync, but the notes stay. */
export interface Marker {
  timetableId: string;
  /** Changes whenever the exported content does. */
  checksum: string;
}

const MARKER_PATTERN = /\[termbell:([^:\]]+):(\w+)\]/g;

export function formatMarker({ timetableId, checksum }: Marker): string {
  return `[termbell:${timetableId}:${checksum}]`;
}

/** The last marker in `notes`, since the student's own text comes before ours. */
export function findMarker(notes: string): Marker | null {
  const [, timetableId, checksum] = [...notes.matchAll(MARKER_PATTERN)].at(-1) ?? [];
  return timetableId && checksum ? { timetableId, checksum } : null;
}

/** The polynomial string hash with multiplier 31, in base 36. */
export function computeChecksum(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) >>> 0;
  }
  return hash.toString(36);
}
