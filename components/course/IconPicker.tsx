import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SelectMenu, type SelectOption } from '@/components/ui/SelectMenu';
import { createStyles } from '@/components/ui/theme';
import { COURSE_ICON_NAMES, type CourseIconName } from '@/domains/course/iconNames';
import { RADII, SIZES, SPACING } from '@/tokens/layout';

import { COURSE_ICONS } from './courseIcons';

const ICON_LABELS: Record<CourseIconName, string> = {
  'book-open': 'Book',
  sigma: 'Sigma',
  calculator: 'Calculator',
  'chart-line': 'Chart',
  binary: 'Binary',
  code: 'Code',
  cpu: 'Chip',
  database: 'Database',
  atom: 'Atom',
  'flask-conical': 'Flask',
  dna: 'DNA',
  microscope: 'Microscope',
  leaf: 'Leaf',
  stethoscope: 'Stethoscope',
  brain: 'Brain',
  wrench: 'Spanner',
  zap: 'Lightning',
  'drafting-compass': 'Compass',
  globe: 'Globe',
  landmark: 'Columns',
  scale: 'Scales',
  briefcase: 'Briefcase',
  users: 'People',
  lightbulb: 'Light bulb',
  languages: 'Languages',
  'pen-line': 'Pen',
  mic: 'Microphone',
  palette: 'Palette',
  music: 'Music',
  drama: 'Masks',
  camera: 'Camera',
  dumbbell: 'Dumbbell',
};

const OPTIONS = COURSE_ICON_NAMES.map((value) => ({ value, label: ICON_LABELS[value] }));

interface IconPickerProps {
  value: CourseIconName;
  /** The course's colour. */
  color: string;
  onChange: (icon: CourseIconName) => void;
}

export function IconPicker({ value, color, onChange }: IconPickerProps) {
  const styles = useStyles();
  const trigger = (
    <View style={styles.trigger}>
      <IconTile icon={COURSE_ICONS[value]} color={color} />
      <Icon icon={ChevronDown} size="tiny" tone="muted" />
    </View>
  );

  function renderOption(option: SelectOption<CourseIconName>, isSelected: boolean) {
    return (
      <View style={[styles.option, isSelected && styles.selected]}>
        <IconTile icon={COURSE_ICONS[option.value]} color={color} />
      </View>
    );
  }

  return (
    <SelectMenu
      label="Icon"
      value={value}
      options={OPTIONS}
      columnCount={4}
      trigger={trigger}
      renderOption={renderOption}
      onChange={onChange}
    />
  );
}

const useStyles = createStyles((colors) => ({
  trigger: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingLeft: SPACING.xxs,
  },
  option: {
    height: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
}));
