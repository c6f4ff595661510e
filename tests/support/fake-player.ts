const statusListeners = new Set();

export const fakePlayer = {
  currentTime: 0,
  play: jest.fn(),
  pause: jest.fn(),
  addListener(_eventName, listener) {
    statusListeners.add(listener);
    return { remove: () => statusListeners.delete(listener) };
  },
  emitStatus(status) {
    statusListeners.forEach((listener) => listener({ status }));
  },
};
