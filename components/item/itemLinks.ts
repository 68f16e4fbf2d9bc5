import { router } from 'expo-router';

import type { Item } from '@/domains/item/schema';

export function openItemEditor(id: string): void {
  router.push({ pathname: '/item/[id]', params: { id } });
}

export function openNewItemEditor(params: { kind: Item['kind']; courseId?: string }): void {
  router.push({ pathname: '/item/new', params });
}
