/** Makes each step of an incremental task appear to take 10 ms, so that it fills a turn of the event loop. */
export function simulateSlowSteps(): void {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 10));
}
