export function createFakeKeyValueStorage() {
  const items = new Map<string, string>();
  let isFailingWrites = false;

  function assertWritable(key: string) {
    if (isFailingWrites) throw new Error(`Could not write "${key}": the disk is full`);
  }

  return {
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      assertWritable(key);
      items.set(key, value);
    },
    async removeItem(key: string) {
      assertWritable(key);
      items.delete(key);
    },

    items,
    failAllWrites() {
      isFailingWrites = true;
    },
    allowWrites() {
      isFailingWrites = false;
    },
  };
}
