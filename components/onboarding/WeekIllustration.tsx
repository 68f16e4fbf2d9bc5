import { View } from 'react-native';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles, useScheme } from '@/components/ui/theme';
import { useFormatter } from '@/core/locale';
import type { CourseIconName } from '@/domains/course/iconNames';
import { COURSE_COLORS } from '@/tokens/colors';
import { getCourseColors } from '@/tokens/courseColors';
import { RADII, SPACING } from '@/tokens/layout';

import { NowCardIllustration } from './NowCardIllustration';

interface Subject {
  icon: CourseIconName;
  color: string;
}

const [BLUE, GREEN, AMBER, VIOLET, , CYAN, PINK] = COURSE_COLORS;
const MATH: Subject = { icon: 'sigma', color: BLUE.hex };
const BIOLOGY: Subject = { icon: 'leaf', color: GREEN.hex };
const HISTORY: Subject = { icon: 'landmark', color: AMBER.hex };
const CHEMISTRY: Subject = { icon: 'flask-conical', color: VIOLET.hex };
const PROGRAMMING: Subject = { icon: 'code', color: CYAN.hex };
const MUSIC: Subject = { icon: 'music', color: PINK.hex };

/** Monday to Friday, from the top. A null subject is free time. */
const DAYS: [subject: Subject | null, rowCount: number][][] = [
  [
    [MATH, 2],
    [BIOLOGY, 3],
    [null, 1],
  ],
  [
    [HISTORY, 3],
    [MUSIC, 2],
    [null, 1],
  ],
  [
    [null, 1],
    [CHEMISTRY, 3],
    [null, 2],
  ],
  [
    [BIOLOGY, 2],
    [MATH, 2],
    [HISTORY, 2],
  ],
  [
    [null, 1],
    [PROGRAMMING, 2],
    [MUSIC, 3],
  ],
];
const HIGHLIGHTED_WEEKDAY = 3;

/** A picture of Week with Today's card on top. It takes the height that the screen has spare. */
export function WeekIllustration() {
  const styles = useStyles();
  const scheme = useScheme();
  const { formatWeekday } = useFormatter();

  function renderBlock([subject, flex]: [Subject | null, number], key: number) {
    if (!subject) return <View key={key} style={{ flex }} />;
    const { tint, foreground } = getCourseColors(subject.color, scheme);
    return (
      <View key={key} style={[styles.block, { flex, backgroundColor: tint }]}>
        <Icon icon={COURSE_ICONS[subject.icon]} size="small" color={foreground} />
        <View style={[styles.nameBar, { backgroundColor: subject.color }]} />
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.illustration}>
      <Card isFlush style={styles.week}>
        {DAYS.map((blocks, offset) => {
          const isToday = offset + 1 === HIGHLIGHTED_WEEKDAY;
          return (
            <View key={offset} style={styles.day}>
              <View style={[styles.dayName, isToday && styles.today]}>
                <Text
                  variant="micro"
                  tone={isToday ? 'onAccent' : 'muted'}
                  maxFontSizeMultiplier={1}
                >
                  {formatWeekday(offset + 1, 'short')}
                </Text>
              </View>
              {blocks.map(renderBlock)}
            </View>
          );
        })}
      </Card>
      <View style={styles.nowCard}>
        <NowCardIllustration />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  illustration: { flexGrow: 1, minHeight: 210, maxHeight: 360, paddingBottom: SPACING.xxl },
  week: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    marginRight: SPACING.xl,
    padding: SPACING.md,
    borderRadius: RADII.hero,
  },
  day: { flex: 1, gap: SPACING.xs },
  dayName: { alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.pill },
  today: { backgroundColor: colors.accentFill },
  block: { gap: SPACING.xs, padding: SPACING.sm, borderRadius: RADII.block, overflow: 'hidden' },
  nameBar: { width: '75%', height: SPACING.xs, borderRadius: RADII.pill, opacity: 0.45 },
  nowCard: { position: 'absolute', right: 0, bottom: 0, width: '68%' },
}));
