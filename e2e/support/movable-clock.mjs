// Loaded before the server under test, so that a test can move its clock by sending a message.
let aheadMs = 0;
const now = Date.now;

globalThis.Date = new Proxy(Date, {
  construct: (date, given, target) =>
    Reflect.construct(date, given.length ? given : [now() + aheadMs], target),
  get: (date, key) => (key === 'now' ? () => now() + aheadMs : date[key]),
});

// Once the clock goes back, PostgreSQL's alarm is further off than a timer can count, and would spin.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (start, self, [work, ms = 0, ...rest]) =>
    Reflect.apply(start, self, [work, Math.min(ms, 2 ** 31 - 1), ...rest]),
});

process.on('message', ms => {
  aheadMs = ms;
  process.send('moved');
});
process.on('disconnect', () => process.exit());
process.channel?.unref();
