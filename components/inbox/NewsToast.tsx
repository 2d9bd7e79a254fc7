import type { ReactElement } from 'react';

import { SHADOW, SPACE } from '@/constants/layout';
import type { NewsProps } from '@/lib/hooks/useNews';
import { themedStyles } from '@/lib/hooks/useTheme';

import { NewsCard } from './NewsCard';

export function NewsToast(props: NewsProps): ReactElement {
  return <NewsCard {...props} style={useStyles().toast} />;
}

const useStyles = themedStyles((colors) => ({
  toast: {
    marginHorizontal: SPACE.lg,
    backgroundColor: colors.floating,
    boxShadow: SHADOW.floating,
  },
}));
