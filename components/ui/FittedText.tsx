import { createContext, type ReactElement, type ReactNode } from 'react';

import { MOST_FONT_SCALE } from '@/constants/typography';
import { useFittingScale } from '@/lib/hooks/useTheme';

export const FontScaleLimit = createContext(MOST_FONT_SCALE);

/** For what cannot scroll or stack, such as a bar: its texts grow only as far as the width allows. */
export function FittedText({ children }: { readonly children: ReactNode }): ReactElement {
  return <FontScaleLimit value={useFittingScale()}>{children}</FontScaleLimit>;
}
