// The little of a browser that the app touches as it loads: a guest's, with nothing stored.

const nothing = (): null => null;

Object.assign(globalThis, {
  location: new URL(process.env.SERVER_URL!),
  window: {
    addEventListener: nothing,
    localStorage: { getItem: nothing, setItem: nothing, removeItem: nothing },
  },
});
