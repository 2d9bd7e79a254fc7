import { backoffMs } from './backoff';

type Hear<Rows> = (rows: Rows | null) => void;

/** A listener ends with its first error, which it reports as null. This starts it again. */
export function keepWatching<Rows>(
  watch: (hear: Hear<Rows>) => () => void,
  hear: Hear<Rows>,
): () => void {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unwatch: () => void;

  function begin(): void {
    unwatch = watch((rows) => {
      failures = rows ? 0 : failures + 1;
      if (!rows) timer = setTimeout(begin, backoffMs(failures));
      hear(rows);
    });
  }

  begin();
  return () => {
    clearTimeout(timer);
    unwatch();
  };
}
