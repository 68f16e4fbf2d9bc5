import Atom from 'lucide-react-native/icons/atom';
import Binary from 'lucide-react-native/icons/binary';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Code from 'lucide-react-native/icons/code';
import Cpu from 'lucide-react-native/icons/cpu';
import Database from 'lucide-react-native/icons/database';
import Dna from 'lucide-react-native/icons/dna';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import Microscope from 'lucide-react-native/icons/microscope';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PenLine from 'lucide-react-native/icons/pen-line';
import Scale from 'lucide-react-native/icons/scale';
import Sigma from 'lucide-react-native/icons/sigma';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { IconComponent } from '@/components/ui/Icon';
import type { CourseIconName } from '@/domains/course/iconNames';

export const COURSE_ICONS: Record<CourseIconName, IconComponent> = {
  'book-open': BookOpen,
  sigma: Sigma,
  calculator: Calculator,
  'chart-line': ChartLine,
  binary: Binary,
  code: Code,
  cpu: Cpu,
  database: Database,
  atom: Atom,
  'flask-conical': FlaskConical,
  dna: Dna,
  microscope: Microscope,
  leaf: Leaf,
  stethoscope: Stethoscope,
  brain: Brain,
  wrench: Wrench,
  zap: Zap,
  'drafting-compass': DraftingCompass,
  globe: Globe,
  landmark: Landmark,
  scale: Scale,
  briefcase: Briefcase,
  users: Users,
  lightbulb: Lightbulb,
  languages: Languages,
  'pen-line': PenLine,
  mic: Mic,
  palette: Palette,
  music: Music,
  drama: Drama,
  camera: Camera,
  dumbbell: Dumbbell,
};
