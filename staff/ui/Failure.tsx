import type { ReactElement } from 'react';

import { failureOf } from '@/lib/api/errors';
import common from '@/locales/en/common.json';

export function Failure({ error }: { readonly error: Error | null }): ReactElement | null {
  return (
    error && (
      <p role="alert" className="failure">
        {common.failures[failureOf(error) ?? 'unreachable']}
      </p>
    )
  );
}
