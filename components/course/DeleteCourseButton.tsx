import { router, useNavigation } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { goBack } from '@/components/ui/navigation';
import type { LeaveGuard } from '@/components/ui/useLeaveGuard';
import { deleteCourse } from '@/domains/course/edits';
import type { Course } from '@/domains/course/schema';
import { describeCourseDeletion } from '@/domains/course/wording';
import { useSchedule } from '@/domains/schedule/hooks';

export function DeleteCourseButton({ course, guard }: { course: Course; guard: LeaveGuard }) {
  const schedule = useSchedule();
  const navigation = useNavigation();
  const { saveEdit } = useSave();
  const [isConfirming, setIsConfirming] = useState(false);

  /** Also leaves the Course Detail under the editor, which has nothing left to show. */
  function leaveCourseScreens() {
    const routes = navigation.getState()?.routes ?? [];
    if (routes.at(-2)?.name !== 'course/[id]/index') goBack();
    else if (routes.length > 2) router.dismiss(2);
    else router.dismissTo('/');
  }

  function handleDelete() {
    const isDeleted = saveEdit(course.timetableId, (current) => deleteCourse(current, course.id), {
      message: `Deleted ${course.name}`,
      canUndo: true,
      isDeletion: true,
    });
    if (isDeleted) guard.leave(leaveCourseScreens);
  }

  return (
    <>
      <Button
        label="Delete course"
        icon={Trash}
        variant="destructiveLink"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${course.name}?`}
          message={describeCourseDeletion(schedule, course.id)}
          confirmLabel="Delete"
          isDestructive
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
