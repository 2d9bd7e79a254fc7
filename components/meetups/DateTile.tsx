import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE } from '@/constants/layout';
import { useCalendar } from '@/lib/hooks/useCalendar';
import { themedStyles } from '@/lib/hooks/useTheme';

/** A leaf of a calendar. The words beside it must give the day too. */
export function DateTile({ at }: { readonly at: number }): ReactElement {
  const calendar = useCalendar();
  return (
    <View aria-hidden style={useStyles().tile}>
      <Text type="caption" color="tint" allowFontScaling={false} numberOfLines={1}>
        {calendar.month(at)}
      </Text>
      <Text type="figure" color="tint" allowFontScaling={false}>
        {calendar.date(at)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: SIZE.badge,
    height: SIZE.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.tintWash,
  },
}));
