import { router } from 'expo-router';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useHasTimetable } from '@/domains/schedule/hooks';

export function ManualBuildButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const route = useHasTimetable() ? '/course/new' : '/timetable/new';
  return <Button label="Build manually" variant={variant} onPress={() => router.replace(route)} />;
}
