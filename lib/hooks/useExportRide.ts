import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { Ride } from '@/domain/ride/ride';
import { timeOfDay } from '@/domain/ride/timeOfDay';
import { GPX_TYPE, gpxOf } from '@/domain/routes/gpx';
import { reportError } from '@/lib/utils/reportError';
import { useServices } from '@/providers/contexts';

export function useExportRide(): UseMutationResult<void, Error, Ride> {
  const { t } = useTranslation('ride');
  const { fileShare } = useServices();
  return useMutation({
    mutationFn: (ride) =>
      fileShare.share({
        name: `voltflock-${dayjs(ride.startedAt).format('YYYY-MM-DD-HHmm')}.gpx`,
        type: GPX_TYPE,
        text: gpxOf(ride, t(`names.${timeOfDay(ride.startedAt)}`)),
      }),
    onError(error) {
      reportError(error);
      toast.error(t('export.failed'));
    },
  });
}
