import type { ColorScheme } from '@/constants/colors';
import { useMapLook } from '@/lib/hooks/useMapLook';
import { useScheme } from '@/lib/hooks/useTheme';

/** A rider can choose a dark map in a light app, and the other way round. */
export function useMapScheme(): ColorScheme {
  const [{ style }] = useMapLook();
  const appScheme = useScheme();
  return style === 'auto' ? appScheme : style;
}
