// Runs in the page before the app. With long timers suspended, a toast stays up and no request
// times out, however slow the machine is. The debounce and the 2 s retry delay still elapse.
const MIN_SUSPENDED_DELAY_MS = 2_500;
const MAX_DELAY_MS = 2 ** 31 - 1;

const startTimer = window.setTimeout;
window.setTimeout = (callback, delayMs, ...callbackArguments) =>
  startTimer(
    callback,
    delayMs >= MIN_SUSPENDED_DELAY_MS ? MAX_DELAY_MS : delayMs,
    ...callbackArguments,
  );
