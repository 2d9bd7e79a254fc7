/** For faults in background work, which has no screen to show them on. */
export function reportError(error: unknown): undefined {
  console.error(error);
}
