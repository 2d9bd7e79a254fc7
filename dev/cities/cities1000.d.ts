declare module 'cities1000' {
  /** The path of a tab-separated GeoNames dump. */
  export const file: string;
  export const fields: readonly string[];
}
