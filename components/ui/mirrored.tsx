import { useDirection } from '@/lib/hooks/useLanguage';

import type { Icon } from './Icon';

/** An icon that points along the line of reading. */
export function mirrored(LeftToRight: Icon, RightToLeft: Icon): Icon {
  return function Mirrored(props) {
    return useDirection() === 'rtl' ? <RightToLeft {...props} /> : <LeftToRight {...props} />;
  };
}
