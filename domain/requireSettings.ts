/** Returns the settings, or throws an error that names every one that is unset or blank. */
export function requireSettings<Name extends string>(
  settings: Record<Name, string | undefined>,
): Record<Name, string> {
  const entries = Object.entries<string | undefined>(settings);
  const missing = entries.filter(([, value]) => !value?.trim()).map(([name]) => name);
  if (missing.length > 0) {
    throw new Error(`Voltflock cannot start. Missing settings: ${missing.join(', ')}`);
  }
  return settings as Record<Name, string>;
}
