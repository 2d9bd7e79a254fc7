import { i18n } from '@/lib/i18n';
import type { DeviceAlerts } from '@/lib/ports/DeviceAlerts';
import { reportError } from '@/lib/utils/reportError';

import type { Publisher } from './publisher';

const ALERT_ID = 'sharing';

/** GPS can take long enough to find the start that the phone is in a pocket when the app asks. */
export function startAskingAlert(visibility: Publisher['visibility'], alerts: DeviceAlerts): void {
  visibility.subscribe((now, before) => {
    if (now === 'asking') {
      alerts
        .show(ALERT_ID, i18n.t('sharing:again.alert', { returnObjects: true }))
        .catch(reportError);
    } else if (before === 'asking') {
      alerts.dismiss(ALERT_ID).catch(reportError);
    }
  });
}
