const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Seeded chance (mulberry32), and a clock that jumps from one timer to the next. */
export function createVirtualTime(seed) {
  let state = seed;
  const timers = [];

  const time = {
    now: Date.parse("2027-03-01T12:00:00Z"),
    random() {
      state = (state + 0x6d2b79f5) | 0;
      let mixed = Math.imul(state ^ (state >>> 15), state | 1);
      mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
      return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
    },
    chance: (share) => time.random() < share,
    below: (limit) => Math.floor(time.random() * limit),
    pick: (items) => items[time.below(items.length)],
    after(ms, run) {
      const timer = { at: time.now + Math.ceil(ms), run };
      const later = timers.findIndex(({ at }) => at > timer.at);
      timers.splice(later < 0 ? timers.length : later, 0, timer);
      return () => {
        if (timers.includes(timer)) timers.splice(timers.indexOf(timer), 1);
      };
    },
    async pass(ms) {
      const end = time.now + ms;
      await settle();
      while (timers[0]?.at <= end) {
        const timer = timers.shift();
        time.now = timer.at;
        timer.run();
        await settle();
      }
      time.now = end;
    },
    /** Lets time pass until the promise has settled. */
    async until(promise) {
      let settled = false;
      const done = () => {
        settled = true;
      };
      promise.then(done, done);
      while (!settled) await time.pass(50);
      return promise;
    },
  };
  return time;
}
