import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';

import { RADIUS, SHADOW } from '@/constants/layout';
import { ALIGN, typeFor } from '@/constants/typography';
import { useLanguage } from '@/lib/hooks/useLanguage';
import { useColors, useScheme } from '@/lib/hooks/useTheme';
import { TRANSLATIONS } from '@/lib/i18n/languages';

export function Toasts(): ReactElement {
  const colors = useColors();
  // One style serves all toasts, so the language's own name stands for their script.
  const { name } = TRANSLATIONS[useLanguage()];
  const textAlign = ALIGN.start;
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
        titleStyle: {
          fontWeight: 'normal',
          ...typeFor('smallLabel', name),
          textAlign,
          color: colors.text,
        },
        descriptionStyle: { ...typeFor('small', name), textAlign, color: colors.secondText },
      }}
    />
  );
}
