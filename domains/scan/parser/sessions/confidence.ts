import type { TimeAxis } from '../axis/slots';
import { getMedian, getShare } from '../collections';
import type { Row } from '../fields/rows';
import {
  ALPHABET_RANGES,
  CJK_RANGES,
  countLetters,
  estimateWidth,
  foldText,
  getSimilarity,
  hasCjk,
} from '../text';
import type { Session } from './sessions';

const BASE_CONFIDENCE = 0.97;
const FRIDAY = 5;
/** A cell with this many times the usual rows, plus one, may hold two classes. */
const CROWDED_ROW_RATIO = 2;
const MAX_CJK_ASPECT_RATIO = 1.6;
const MAX_MISALIGNMENT = 0.6;
const MAX_SESSION_MINUTES = 5 * 60;
const MAX_NAME_LENGTH = 60;
const MIN_VARIANT_SIMILARITY = 0.7;
/** When this share of the cells is badly placed, the axis was probably misread for all. */
const MAX_MISPLACED_SHARE = 0.4;
const UNUSUAL_CHARACTER = new RegExp(
  `[^${ALPHABET_RANGES}${CJK_RANGES}\\d ()[\\]&/+#.,:'’、・Ⅰ-Ⅻ-]`,
);

interface Evidence {
  session: Session;
  sessions: readonly Session[];
  axis: TimeAxis | null;
}

interface Doubt {
  /** Multiplies the confidence. A factor below 0.6 flags a draft by itself. */
  factor: number;
  applies(evidence: Evidence): boolean;
}

function isMisplaced({ misalignment, hasOwnTimes }: Session): boolean {
  return misalignment > MAX_MISALIGNMENT && !hasOwnTimes;
}

function countRows({ text }: Session): number {
  return text.split('\n').length;
}

function hasOneLetter({ name }: Session): boolean {
  return foldText(name.text).length === 1;
}

/** CJK characters are square, so a much wider box held more of them than were read. */
function isTooWide({ text, box }: Row): boolean {
  return hasCjk(text) && box.width > (estimateWidth(text) / 2) * box.height * MAX_CJK_ASPECT_RATIO;
}

function countSameNames({ session, sessions }: Evidence): number {
  const name = foldText(session.name.text);
  return sessions.filter((other) => foldText(other.name.text) === name).length;
}

const DOUBTS: Record<string, Doubt> = {
  inferredWeekday: { factor: 0.85, applies: ({ session }) => session.cell.band.header.isInferred },
  inferredWeekend: {
    factor: 0.7,
    applies: ({ session: { cell } }) =>
      cell.band.header.isInferred && cell.band.header.weekday > FRIDAY,
  },
  inferredPeriod: {
    factor: 0.9,
    applies: ({ session }) => session.slots.some((slot) => slot.isInferred),
  },
  inferredTimes: {
    factor: 0.65,
    applies: ({ session }) =>
      session.slots.some(({ isInferred, number }) => isInferred && number === null),
  },
  unlabeledAxis: {
    factor: 0.55,
    applies: ({ axis, session }) => axis?.kind === 'unlabeled' && !session.hasOwnTimes,
  },
  noOutline: {
    factor: 0.66,
    applies: ({ session }) => !session.cell.isOutlined && !session.hasOwnTimes,
  },
  noFill: { factor: 0.64, applies: ({ session }) => session.cell.lacksUsualFill },
  misplaced: { factor: 0.55, applies: ({ session }) => isMisplaced(session) },
  misplacedTable: {
    factor: 0.6,
    applies: ({ sessions }) => getShare(sessions, isMisplaced) > MAX_MISPLACED_SHARE,
  },
  longSession: {
    factor: 0.6,
    applies: ({ session: { start, end, hasOwnTimes } }) =>
      !hasOwnTimes && start !== null && end !== null && end - start > MAX_SESSION_MINUTES,
  },
  crowdedCell: {
    factor: 0.58,
    applies: ({ session, sessions }) =>
      countRows(session) >= getMedian(sessions.map(countRows)) * CROWDED_ROW_RATIO + 1,
  },
  ambiguousName: { factor: 0.58, applies: ({ session }) => session.name.isAmbiguous },
  truncatedName: { factor: 0.55, applies: ({ session }) => /\.\.|…/.test(session.name.text) },
  unusualName: {
    factor: 0.5,
    applies: ({ session: { name } }) =>
      UNUSUAL_CHARACTER.test(name.text) ||
      name.text.length > MAX_NAME_LENGTH ||
      name.text.split('(').length !== name.text.split(')').length,
  },
  missingLetters: { factor: 0.55, applies: ({ session }) => session.name.rows.some(isTooWide) },
  loneLetter: {
    factor: 0.6,
    applies: ({ session, sessions }) =>
      hasOneLetter(session) && getShare(sessions, hasOneLetter) < 0.5,
  },
  uniqueName: { factor: 0.92, applies: (evidence) => countSameNames(evidence) === 1 },
  uniqueShortName: {
    factor: 0.64,
    applies: (evidence) =>
      countLetters(evidence.session.name.text) <= 2 && countSameNames(evidence) === 1,
  },
  misspelledName: {
    factor: 0.64,
    applies: (evidence) =>
      countSameNames(evidence) === 1 &&
      evidence.sessions.some(
        (other) =>
          other !== evidence.session &&
          other.name.text.replace(/\D/g, '') === evidence.session.name.text.replace(/\D/g, '') &&
          getSimilarity(other.name.text, evidence.session.name.text) >= MIN_VARIANT_SIMILARITY,
      ),
  },
};

/** Recognition reports no confidence, so it is computed from the doubts that apply to a session. */
export function computeConfidence(evidence: Evidence): number {
  const confidence = Object.values(DOUBTS).reduce(
    (product, doubt) => (doubt.applies(evidence) ? product * doubt.factor : product),
    BASE_CONFIDENCE,
  );
  return Math.round(confidence * 100) / 100;
}
