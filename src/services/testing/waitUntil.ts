// Captured at import, so that waiting works, and advances nothing, under fake timers.
const setRealTimeout = setTimeout;
const readRealTimeMs = Date.now;

export async function waitUntil(condition: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadlineMs = readRealTimeMs() + timeoutMs;
  while (!(await condition())) {
    if (readRealTimeMs() > deadlineMs) {
      throw new Error(`Condition still false after timeoutMs=${timeoutMs}: ${condition}`);
    }
    await new Promise((resolve) => setRealTimeout(resolve, 5));
  }
}
