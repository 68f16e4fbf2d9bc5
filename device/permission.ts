import type { PermissionResponse } from 'expo';

import type { PermissionGate, PermissionState } from '@/core/services/permission';

type ReadPermission = () => Promise<Pick<PermissionResponse, 'status'>>;

/** Expo's permission statuses have the same string values as `PermissionState`. */
export function createPermissionGate(get: ReadPermission, request: ReadPermission): PermissionGate {
  return {
    getPermission: async (): Promise<PermissionState> => (await get()).status,
    requestPermission: async (): Promise<PermissionState> => (await request()).status,
  };
}
