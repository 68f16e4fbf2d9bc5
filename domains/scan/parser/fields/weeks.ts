import type { ScannedWeeks } from '../types';

const MAX_WEEK = 53;
/** Without a word for "week", larger numbers are more likely a room such as "3-45". */
const MAX_BARE_WEEK = 24;

const RANGE = '\\d{1,2}(?: ?[-~] ?\\d{1,2})?';
const LIST = `${RANGE}(?:[周週]? ?[,、] ?${RANGE})*`;
const WEEK_WORD = 'weeks?|wks?|wochen?|semaines?|semanas?|settimane|周次|週次';
const LABELED_LIST = new RegExp(
  `\\b(?:${WEEK_WORD})[ .:]*(${LIST})(?!\\d)|(?:第|周次:?)?(?<![\\dA-Z])(${LIST}) ?\\(?[单單双雙]?\\)?\\(?(?:[周週]|주차?|weeks?)\\)?`,
  'i',
);
const BARE_LIST = new RegExp(`^[([]?(${LIST})[)\\]]?$`);

/** A parity word counts before a word for "week", in brackets or as the last word of a row. */
function matchParity(chineseLetters: string, words: string): RegExp {
  const chinese = `\\(?[${chineseLetters}][周週]\\)?|[([][${chineseLetters}][)\\]]|(?<=[\\d周週])[${chineseLetters}]$`;
  return new RegExp(
    `${chinese}|(?<![a-z])(?:${words})(?: ?(?:${WEEK_WORD}|[週주])|(?=[)\\]]|$))`,
    'i',
  );
}

const ODD = matchParity('单單', 'odd|ungerade|impaires?|impares|奇数|홀수');
const EVEN = matchParity('双雙', 'even|gerade|paires?|pares|偶数|짝수');

function expandList(list: string, maxWeek: number): number[] | null {
  const weeks = new Set<number>();
  for (const range of list.split(/[,、]/)) {
    const [first = 0, last = first] = (range.match(/\d+/g) ?? []).map(Number);
    if (first < 1 || last < first || last > maxWeek) return null;
    for (let week = first; week <= last; week++) weeks.add(week);
  }
  return [...weeks].sort((first, second) => first - second);
}

/** Reads "1-16周", "Weeks 1-8, 10", "odd weeks" or a bare "1-9,11-18", and returns the other text. */
export function extractWeeks(text: string): { weeks: ScannedWeeks | null; rest: string } {
  const parity = ODD.test(text) ? 'odd' : EVEN.test(text) ? 'even' : null;
  const removeParity = (value: string) =>
    value
      .replace(ODD, ' ')
      .replace(EVEN, ' ')
      .replace(/\( *\)/, '')
      .trim();

  const labeled = LABELED_LIST.exec(text);
  const labeledNumbers = labeled && expandList(labeled[1] ?? labeled[2] ?? '', MAX_WEEK);
  if (labeledNumbers) {
    return {
      weeks: { numbers: labeledNumbers, parity },
      rest: removeParity(text.replace(LABELED_LIST, ' ')),
    };
  }
  const rest = removeParity(text);
  const bare = BARE_LIST.exec(rest)?.[1];
  const numbers = bare && /\D/.test(bare) ? expandList(bare, MAX_BARE_WEEK) : null;
  if (numbers) return { weeks: { numbers, parity }, rest: '' };
  return parity ? { weeks: { numbers: null, parity }, rest } : { weeks: null, rest: text };
}
