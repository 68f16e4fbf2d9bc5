import type { RecognizedPage, TextBox } from '@/core/services/textRecognizer';

/** The longest side, in pixels, of the bitmap that the parser expects. */
export const BITMAP_SIZE = 800;

/** Drafts whose confidence is below this value are flagged for review. */
export const REVIEW_THRESHOLD = 0.6;

/** Row-major pixels of 3 bytes each: red, green and blue. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface ScanInput {
  page: RecognizedPage;
  /** The same picture as `page`, scaled down to at most `BITMAP_SIZE` on its longest side. */
  bitmap: Bitmap;
}

/** The weeks that a cell prints. At least one field is set; with both, both apply. */
export interface ScannedWeeks {
  /** Ascending week numbers, such as [1, 2, 3] for "1-3". */
  numbers: number[] | null;
  parity: 'odd' | 'even' | null;
}

/**
 * One session read from the picture. A field that the picture does not give is null, but every
 * draft has its periods, or both of its times, or both.
 */
export interface ScanDraft {
  /** Unique within one result. */
  id: string;
  /** All the text of the cell, one recognized line per row. */
  text: string;
  name: string;
  classroom: string | null;
  instructor: string | null;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  /** The `number` of the first `ScannedPeriod`. Null on a continuous time axis. */
  startPeriod: number | null;
  periodCount: number | null;
  /** "HH:mm". Times printed inside the cell take precedence over the axis. */
  start: string | null;
  end: string | null;
  weeks: ScannedWeeks | null;
  /** From 0 to 1. */
  confidence: number;
  /** The cell, in the coordinates of the recognized page. */
  box: TextBox;
}

export interface ScannedPeriod {
  /** The printed number, which may start at 0. Unnumbered periods count from 1. */
  number: number;
  /** "HH:mm". */
  start: string | null;
  end: string | null;
}

export type ScanResult =
  | { kind: 'noTable' }
  | {
      kind: 'table';
      /** Never empty. Ordered by weekday, then by position in the day. */
      drafts: ScanDraft[];
      /** In time order. Empty when the picture has a continuous time axis. */
      periods: ScannedPeriod[];
    };
