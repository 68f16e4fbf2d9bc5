import { router } from 'expo-router';

export function openCourse(id: string): void {
  router.push({ pathname: '/course/[id]', params: { id } });
}
