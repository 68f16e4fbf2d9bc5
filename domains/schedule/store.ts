import { createStore, type StoreApi } from 'zustand/vanilla';

import { upsertById } from '@/core/collections';
import type { Database } from '@/core/database/open';
import { runTransaction, type Transaction } from '@/core/database/transaction';
import {
  deleteTimetableRow,
  ensureActiveTimetable,
  readTimetables,
  setActiveTimetable,
} from '@/domains/timetable/repository';
import type { Timetable } from '@/domains/timetable/schema';

import { findExceededLimit, removeOrphanedChanges } from './integrity';
import { readSchedule, writeSchedule } from './repository';
import type { Schedule } from './schema';

export interface ScheduleState {
  /** In order of creation. */
  timetables: readonly Timetable[];
  /** The active timetable. Null only when there are no timetables. */
  schedule: Schedule | null;
}

/** After a failure, neither the database nor the state has changed. */
export type WriteFailure =
  { status: 'limitExceeded'; message: string } | { status: 'storageFailed'; cause: unknown };

export type WriteResult = { status: 'saved' } | WriteFailure;

export type EditResult = { status: 'saved'; orphanedChangeCount: number } | WriteFailure;

export type ScheduleEdit = (schedule: Schedule) => Schedule;

/** The in-memory state and its only writers. Each write is one transaction. */
export interface ScheduleStore extends Pick<
  StoreApi<ScheduleState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Runs SQL only for an inactive timetable. */
  getSchedule(timetableId: string): Schedule;
  editSchedule(timetableId: string, edit: ScheduleEdit): EditResult;
  /** With a null `activeId` the active timetable stays, or the last one added becomes it. */
  addSchedules(schedules: readonly Schedule[], activeId: string | null): WriteResult;
  activateTimetable(timetableId: string): WriteResult;
  deleteTimetable(timetableId: string): WriteResult;
}

function readState(database: Database | Transaction, current: Schedule | null): ScheduleState {
  const timetables = readTimetables(database);
  const active = timetables.find(({ isActive }) => isActive);
  if (!active) return { timetables, schedule: null };
  const isCurrent = current?.timetable.id === active.id;
  return { timetables, schedule: isCurrent ? current : readSchedule(database, active) };
}

export function createScheduleStore(database: Database): ScheduleStore {
  const { getState, getInitialState, setState, subscribe } = createStore(() =>
    readState(database, null),
  );

  /** Publishes the state that `write` returns, once its transaction has committed. */
  function commit(write: (transaction: Transaction) => ScheduleState): WriteResult {
    let nextState = getState();
    try {
      runTransaction(database, (transaction) => {
        nextState = write(transaction);
      });
    } catch (cause) {
      return { status: 'storageFailed', cause };
    }
    setState(nextState);
    return { status: 'saved' };
  }

  function commitTimetableList(write: (transaction: Transaction) => void): WriteResult {
    return commit((transaction) => {
      write(transaction);
      ensureActiveTimetable(transaction);
      return readState(transaction, getState().schedule);
    });
  }

  function getSchedule(timetableId: string): Schedule {
    const { schedule, timetables } = getState();
    if (schedule?.timetable.id === timetableId) return schedule;
    const timetable = timetables.find(({ id }) => id === timetableId);
    if (!timetable) throw new Error(`timetableId "${timetableId}" does not exist`);
    return readSchedule(database, timetable);
  }

  function editSchedule(timetableId: string, edit: ScheduleEdit): EditResult {
    const previous = getSchedule(timetableId);
    const edited = edit(previous);
    const message = findExceededLimit(edited);
    if (message) return { status: 'limitExceeded', message };

    const next = removeOrphanedChanges(edited);
    const result = commit((transaction) => {
      writeSchedule(transaction, previous, next);
      const { timetables, schedule } = getState();
      return {
        timetables:
          next.timetable === previous.timetable
            ? timetables
            : upsertById(timetables, [next.timetable]),
        schedule: schedule === previous ? next : schedule,
      };
    });
    if (result.status !== 'saved') return result;
    return { status: 'saved', orphanedChangeCount: edited.changes.length - next.changes.length };
  }

  function addSchedules(schedules: readonly Schedule[], activeId: string | null): WriteResult {
    const message = schedules.map(findExceededLimit).find((found) => found !== null);
    if (message) return { status: 'limitExceeded', message };

    return commitTimetableList((transaction) => {
      for (const schedule of schedules) {
        const timetable = { ...schedule.timetable, isActive: false };
        writeSchedule(transaction, null, removeOrphanedChanges({ ...schedule, timetable }));
      }
      if (activeId !== null) setActiveTimetable(transaction, activeId);
    });
  }

  return {
    getState,
    getInitialState,
    subscribe,
    getSchedule,
    editSchedule,
    addSchedules,
    activateTimetable: (id) =>
      commitTimetableList((transaction) => setActiveTimetable(transaction, id)),
    deleteTimetable: (id) =>
      commitTimetableList((transaction) => deleteTimetableRow(transaction, id)),
  };
}
