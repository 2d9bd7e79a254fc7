const formats = new Map<string, Intl.NumberFormat>();

/** As `toLocaleString`, for which Hermes builds a native formatter at every call. */
export function writeNumber(
  value: number,
  locale: string,
  options: Intl.NumberFormatOptions = {},
): string {
  const key = locale + JSON.stringify(options);
  const format = formats.get(key) ?? new Intl.NumberFormat(locale, options);
  formats.set(key, format);
  return format.format(value);
}
