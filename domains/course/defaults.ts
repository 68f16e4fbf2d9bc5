import { NO_PLACE } from '@/domains/location/schema';
import { COURSE_COLORS } from '@/tokens/colors';

import { type CourseIconName, DEFAULT_COURSE_ICON } from './iconNames';
import type { Course, Session } from './schema';

// The first match wins, so a specific subject stands before a general one.
const ICON_KEYWORDS: [CourseIconName, RegExp][] = [
  ['database', /database|datenbank|\bsql\b|数据库/],
  ['binary', /algorithm|data struct|discrete|computer sci|informati[kcq]|算法|数据结构/],
  ['code', /program|software|coding|\bweb\b|python|java|程序|编程/],
  ['cpu', /comput|network|operating sys|machine learn|robot|artificial|计算机/],
  ['chart-line', /[eé]conom|statisti|financ|probabil|wirtschaft|经济|统计/],
  ['calculator', /accounting|会计/],
  ['sigma', /math|matem|algebra|calculus|geometr|^analysis|数学|代数|微积分|수학/],
  ['dumbbell', /\bsport|physical ed|\bpe\b|swim|\bgym|fitness|yoga|体育/],
  ['stethoscope', /medic|mediz|anatom|nursing|clinic|health|physiol|pharma|医/],
  ['atom', /physi[ckq]|f[ií]sica|quantum|astro|物理/],
  ['flask-conical', /chem|chimi|qu[ií]mica|化学/],
  ['leaf', /ecolog|environment|botan|agricult/],
  ['dna', /\bbio|geneti|生物/],
  ['brain', /psych|neuro|cognit|心理/],
  ['zap', /ele[ck]tr|circuit|signal|电路/],
  ['drafting-compass', /archite|drawing/],
  ['wrench', /engineer|mechani|工程/],
  ['globe', /geogra|geolog|international|地理/],
  ['landmark', /histor|histoire|geschichte|politi|历史/],
  ['scale', /\blaw\b|legal|recht\b|droit|derecho/],
  ['briefcase', /business|manage|marketing|管理/],
  ['users', /socio|social|anthropo|社会/],
  ['lightbulb', /philos|filos|ethi[ck]|\blogic|哲学/],
  ['pen-line', /writing|literat|composition|essay|写作/],
  [
    'languages',
    /language|linguist|englis|spanish|french|german|deutsch|chinese|japanese|italian|英语|英語/,
  ],
  ['mic', /speaking|speech|debate|communicat/],
  ['music', /musi[ckq]|choir|piano|orchestra|音乐/],
  ['drama', /drama|theat/],
  ['camera', /photogra|film|\bmedia\b/],
  ['palette', /\barts?\b|design|paint|kunst|美术/],
  ['microscope', /\blab|science|research|实验/],
];

export function suggestIcon(courseName: string): CourseIconName {
  const name = courseName.toLowerCase();
  return ICON_KEYWORDS.find(([, keywords]) => keywords.test(name))?.[0] ?? DEFAULT_COURSE_ICON;
}

export function findLeastUsedColor(courses: readonly Pick<Course, 'color'>[]): string {
  const useCounts = new Map<string, number>();
  for (const { color } of courses) {
    useCounts.set(color.toUpperCase(), (useCounts.get(color.toUpperCase()) ?? 0) + 1);
  }
  return COURSE_COLORS.reduce((leastUsed, color) =>
    (useCounts.get(color.hex) ?? 0) < (useCounts.get(leastUsed.hex) ?? 0) ? color : leastUsed,
  ).hex;
}

type RequiredFields<Row, Key extends keyof Row> = Pick<Row, Key> & Partial<Row>;

/** A course with a suggested icon, and the colour that `existingCourses` use least. */
export function createCourse(
  fields: RequiredFields<Course, 'id' | 'timetableId' | 'name'>,
  existingCourses: readonly Pick<Course, 'color'>[],
): Course {
  return {
    abbreviatedName: null,
    instructor: null,
    classroom: null,
    note: null,
    color: findLeastUsedColor(existingCourses),
    icon: suggestIcon(fields.name),
    ...NO_PLACE,
    ...fields,
  };
}

export function createSession(
  fields: RequiredFields<
    Session,
    'id' | 'courseId' | 'weekday' | 'startPeriod' | 'periodCount' | 'weeks'
  >,
): Session {
  return {
    customStart: null,
    customEnd: null,
    classroom: null,
    instructor: null,
    ...NO_PLACE,
    ...fields,
  };
}
