/** Lucide icon names. They are stored and exported, so none may be renamed or removed. */
export const COURSE_ICON_NAMES = [
  'book-open',
  'sigma',
  'calculator',
  'chart-line',
  'binary',
  'code',
  'cpu',
  'database',
  'atom',
  'flask-conical',
  'dna',
  'microscope',
  'leaf',
  'stethoscope',
  'brain',
  'wrench',
  'zap',
  'drafting-compass',
  'globe',
  'landmark',
  'scale',
  'briefcase',
  'users',
  'lightbulb',
  'languages',
  'pen-line',
  'mic',
  'palette',
  'music',
  'drama',
  'camera',
  'dumbbell',
] as const;

export type CourseIconName = (typeof COURSE_ICON_NAMES)[number];

export const DEFAULT_COURSE_ICON: CourseIconName = 'book-open';
