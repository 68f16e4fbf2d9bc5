import { openSqliteClient } from '@/device/sqliteClient';

const mockFinalizeSync = jest.fn();
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareSync: () => ({ finalizeSync: mockFinalizeSync }) }),
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockFinalizeSync.mockReset();
});

test('a statement stays usable for the synchronous query that prepared it', async () => {
  (await openSqliteClient()).prepareSync('select 1');

  expect(mockFinalizeSync).not.toHaveBeenCalled();
  jest.runAllTicks();
});

test('a statement is finalized after its query', async () => {
  (await openSqliteClient()).prepareSync('select 1');

  jest.runAllTicks();

  expect(mockFinalizeSync).toHaveBeenCalledTimes(1);
});

test('finalizing a failed statement does not throw its error again', async () => {
  mockFinalizeSync.mockImplementation(() => {
    throw new Error('Error code 13: database or disk is full');
  });
  (await openSqliteClient()).prepareSync('delete from courses');

  expect(() => jest.runAllTicks()).not.toThrow();
});
