const refuseRequest = jest.fn(() => {
  throw new Error('Network access is disabled in Jest; use stubApi');
});

for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  Object.defineProperty(globalThis, name, { value: refuseRequest, configurable: true });
}

// A library may catch the error, so an attempt also fails the test.
afterEach(() => expect(refuseRequest).not.toHaveBeenCalled());
