import { useStore } from 'zustand';

import { tapAlert } from '../simulator/phoneStore';
import type { Controls } from './controls';

/** What a phone would show outside the app. */
export function Notices({ phone }: Controls) {
  const alerts = useStore(phone, (state) => state.alerts);
  const isInSettings = useStore(phone, (state) => state.isInSettings);
  return (
    <div className="notices">
      {alerts.map((alert) => (
        <div key={alert.id} role="status">
          <button type="button" className="notice" onClick={() => tapAlert(phone, alert)}>
            <strong>Notification: {alert.notice.title}</strong>
            {alert.notice.body}
          </button>
        </div>
      ))}
      {isInSettings && (
        <p role="status" className="notice">
          <strong>The app opened the system’s Settings</strong>
          Set Location access, Notifications or Camera access here.
        </p>
      )}
    </div>
  );
}
