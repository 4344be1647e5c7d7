// No request leaves the process, and an attempt fails the test. Use stubApi to answer requests.
const openConnection = jest.fn(() => new Promise(() => {}));

for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  Object.defineProperty(globalThis, name, { value: openConnection, configurable: true });
}

afterEach(() => expect(openConnection).not.toHaveBeenCalled());
