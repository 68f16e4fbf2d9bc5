import { foldText, getSimilarity, removeAccents } from '../text';

const BREAK_WORDS = [
  '(?:lunch|tea|short|long|coffee|morning|afternoon|prayer)?(?:break|recess|interval)',
  'lunch|free|noclass(?:es)?|holiday|off',
  '(?:mittags|hof|grosse|kleine)?pause|mittag(?:essen)?|frei',
  '(?:pause)?dejeuner|repas|recre(?:ation|o|io)?|almuerzo|almoco|comida|descanso|receso|libre',
  'intervall?o|pranzo|pausa|pauze|przerwa|istirahat|rehat',
  '午休|午餐|午饭|中午|休息|晚餐|晚饭|大?课间操?|昼休み?|昼食|給食|休憩|점심|점심시간|중식',
].join('|');
const BREAK = new RegExp(`^(?:${BREAK_WORDS})(?:time|hour|period)?$`);
/** These are often printed vertically, so letters get lost and words change order. */
const VERTICAL_BREAKS = ['break', 'lunch', 'lunchbreak', 'breaklunch', 'recess'];
const MIN_BREAK_SIMILARITY = 0.8;

/** Words for the kind of a session, or for its status, which are not part of the course's name. */
const QUALIFIER_WORDS =
  'lectures?|lec|lect|tutorials?|tut|practicals?|pra|prac|theory|lab|laboratory|seminar|sem|workshop|recitation|discussion|section|sec|group|grp|batch|online|in ?person|cancell?ed|changed|' +
  'vorlesung|vl|ubung|tutorium|praktikum|gruppe|cours|cm|td|tp|groupe|teoria|practicas?|pratica|laborator(?:io)?|magistral|taller|grupo|lezione|esercitazione|' +
  'wyk|wyklad|cw|cwiczenia|lek|cl|hoorcollege|werkcollege|必修|选修|選修|限选|理论|讲课|考试|考查';
const QUALIFIER = new RegExp(
  `^(?:${QUALIFIER_WORDS})\\.?[ :-]*(?:[a-z]?\\d+[a-z]?|[a-z])? ?(?:\\(.*)?$`,
  'i',
);
const TRAILING_QUALIFIER = new RegExp(
  ` ?(?:[([](?:${QUALIFIER_WORDS}|[ltpg]\\d?)[)\\]]|[ -]+(?:lecture|lec|tutorial|tut|practical|vorlesung|[uü]bung))$`,
  'i',
);

const ROOM_WORDS =
  'room|rm|classroom|bldg|bud|venue|location|raum|horsaal|hs|salle|amphi|aula|sala|salon|lokaal|zaal|ruang|phong';
const BUILDING_WORDS = 'hall|building|auditorium';
/** "Room B", "Raum12", "Lab 3" or "Science Hall 12", but not "Building Design". */
const NAMED_ROOM = new RegExp(
  `(?:^|[^a-z])(?:(?:${ROOM_WORDS})(?![a-z])|(?:${BUILDING_WORDS})(?! ?[a-z]{2})|lab[ -]?[a-z]?-?\\d)`,
  'i',
);
const CJK_ROOM =
  /[楼樓馆館棟栋]|教室|[实實][验驗]室|机房|操场|[田球]径?场|地点|校区|강의실|[관동] ?[A-Z]?\d|\d호|(?:^.{0,3}|\d)室$/;
/** A few letters at most, then a number: "204", "A101", "3-228", "N-25-B", "教101". */
const ROOM_CODE =
  /^(?:[A-Z]{1,4}[ .-]{0,3}|[A-Za-z]{1,4}-[A-Z]?|[A-Z] ?[A-Z]{1,2} |\d{0,2}[^ -~]{1,3}[A-Z]?-?(?=\d{3}))?\d[\dA-Z ./-]*[a-z]?$/;
const COURSE_CODE = /^\d{0,2}[A-Z]{2,5}[ -]?[A-Z]?\d[A-Z]{0,2}\d[\dA-Z /-]*$/;

const PERSON_TITLE =
  /^(?:dr|prof|mr|mrs|ms|miss|mme|herr|frau|ing|lic|mgr|dra|sra?|engr|er)(?:\. ?| )\S|^(?:teacher|instructor|lecturer|faculty|docente|dozent|profesora?) ?:/i;
const PERSON_INITIALS =
  /^(?:[A-Z]\. ?){1,3}[A-Z][a-zà-ÿ]{2,}$|^[A-Z][A-Za-zà-ÿ]{2,},? (?:[A-Z]\. ?){1,2}$/;
const CJK_PERSON_TITLE =
  /(?:老师|老師|教授|讲师|講師|先生|교수님?|선생님)\d?$|^(?:教师|教師|老师|担当) ?:/;
const CJK_PERSON_NAME =
  /^[王李张張刘劉陈陳杨楊黄黃赵趙吴吳周徐孙孫朱胡郭何林罗羅郑鄭梁谢謝宋唐许許韩韓冯邓曹彭曾肖田董袁潘蒋蔡余杜叶苏魏吕丁沈姚卢姜崔钟谭汪范廖贾夏][\u4e00-\u9fff]{1,2}$|^[김박최정강조윤장임오신권황송류홍][가-힣]{2}$/;

/** Endings of academic terms, which surnames rarely have. */
const SUBJECT_ENDING =
  /(?:ing|[ts]ions?|ics?|og[yi]e?|ment|ence|ems?|ory|sis|ures?|ity|ies|phy|try|ung|ik|ique|cion|ica|ebra|lab|design|skills|works?| I+| \d)$/i;
const CONNECTOR_END =
  /(?:[-&/,:(+]| (?:and|of|to|in|for|the|und|der|et|de|des|du|la|y|e|en|del|di|da|do))$/i;

export function isBreak(text: string): boolean {
  const letters = foldText(text).replace(/\d/g, '');
  return (
    BREAK.test(letters) ||
    VERTICAL_BREAKS.some((word) => getSimilarity(word, letters) >= MIN_BREAK_SIMILARITY)
  );
}

export function isQualifier(text: string): boolean {
  return QUALIFIER.test(removeAccents(text).replace(/^[([]|[)\]]$/g, ''));
}

export function removeQualifier(name: string): string {
  return name.replace(TRAILING_QUALIFIER, '') || name;
}

export function isCourseCode(text: string): boolean {
  return COURSE_CODE.test(text);
}

export function isRoom(text: string): boolean {
  return (
    text.startsWith('@') ||
    NAMED_ROOM.test(removeAccents(text)) ||
    CJK_ROOM.test(text) ||
    ROOM_CODE.test(text)
  );
}

/** As in "Olin 155". A first row such as "Physics 101" is still a name. */
export function hasRoomNumber(text: string): boolean {
  return /\d\d|[A-Z] ?[A-Z]-?\d/.test(text);
}

export function isPerson(text: string): boolean {
  return PERSON_TITLE.test(text) || PERSON_INITIALS.test(text) || CJK_PERSON_TITLE.test(text);
}

/** A common surname and a given name. Courses can match too, so this only ends a name. */
export function isCjkPersonName(text: string): boolean {
  return CJK_PERSON_NAME.test(text.split(/[,、]/)[0] ?? '');
}

export function hasSubjectEnding(text: string): boolean {
  return SUBJECT_ENDING.test(removeAccents(text));
}

export function endsWithConnector(text: string): boolean {
  return CONNECTOR_END.test(text);
}
