import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';

import { RADIUS, SHADOW } from '@/constants/layout';
import { TYPE } from '@/constants/typography';
import { useColors, useScheme } from '@/lib/hooks/useTheme';

export function Toasts(): ReactElement {
  const colors = useColors();
  return (
    <Toaster
      theme={useScheme()}
      position="top-center"
      toastOptions={{
        style: {
          borderRadius: RADIUS.card,
          backgroundColor: colors.floating,
          boxShadow: SHADOW.floating,
        },
        titleStyle: { ...TYPE.smallLabel, fontWeight: 'normal', color: colors.text },
        descriptionStyle: { ...TYPE.small, color: colors.secondText },
      }}
    />
  );
}
