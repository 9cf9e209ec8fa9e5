const parameters = new URLSearchParams(window.location.search);

/** Returns whether the page was opened with `?name=value`. docs/development.md lists them. */
export function hasScenario(name: string, value: string): boolean {
  return parameters.get(name) === value;
}

/** An exported preview is served by the sample server itself. */
export const SAMPLE_ORIGIN = process.env.EXPO_PUBLIC_SAMPLE_ORIGIN ?? window.location.origin;

/** Resolves after a short delay, or never under `?name=stalled`. */
export function simulateLatency(name: string): Promise<void> {
  return new Promise((resolve) => {
    if (!hasScenario(name, "stalled")) setTimeout(resolve, 500);
  });
}
