import type { KeyValueStorage } from '@/core/services/keyValueStorage';

const STORAGE_KEY = 'reminders.stoppedAlarmIds';
/** An id matters only for the minute in which its alarm would still ring. */
const MAX_STORED_COUNT = 10;

/** Stored, so that a launch right after Stop does not schedule the remaining rings again. */
export function createStoppedAlarms(storage: KeyValueStorage) {
  const addedIds: string[] = [];
  // Unreadable storage costs at most two more rings, and must not hold back the reminders.
  const storedIds = storage.getItem(STORAGE_KEY).then(
    (text) => text?.split('\n') ?? [],
    () => [],
  );

  async function listIds(): Promise<string[]> {
    return [...(await storedIds), ...addedIds].slice(-MAX_STORED_COUNT);
  }

  /** `listIds` includes `alarmId` at once, and also if the write is rejected. */
  async function addId(alarmId: string): Promise<void> {
    addedIds.push(alarmId);
    await storage.setItem(STORAGE_KEY, (await listIds()).join('\n'));
  }

  return { listIds, addId };
}
