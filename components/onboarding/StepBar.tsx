import type { ReactElement, ReactNode } from 'react';

import { TopBar } from '@/components/layout/TopBar';
import { Dashes } from '@/components/ui/Dashes';

const STEPS = ['names', 'city', 'terms'] as const;

interface Props {
  readonly step: (typeof STEPS)[number];
  readonly leading?: ReactNode;
}

export function StepBar({ step, leading }: Props): ReactElement {
  return (
    <TopBar leading={leading}>
      <Dashes count={STEPS.length} index={STEPS.indexOf(step)} />
    </TopBar>
  );
}
