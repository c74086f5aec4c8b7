/** The version 6 API of react-native-sensitive-info, in memory. */
export function createSensitiveInfoMock() {
  const itemsByService = new Map();
  function getItems({service = 'default'} = {}) {
    if (!itemsByService.has(service)) {
      itemsByService.set(service, new Map());
    }
    return itemsByService.get(service);
  }
  return {
    getItem: jest.fn(async (key, options) => getItems(options).get(key) ?? null),
    setItem: jest.fn(async (key, value, options) => {
      getItems(options).set(key, {key, value});
    }),
    deleteItem: jest.fn(async (key, options) => getItems(options).delete(key)),
    clearService: jest.fn(async options => getItems(options).clear()),
  };
}
