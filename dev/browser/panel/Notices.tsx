import { useStore } from 'zustand';

import { tapAlert } from '../simulator/phoneStore';
import type { Controls } from './controls';

/** What a phone would show outside the app. */
export function Notices({ phone }: Controls) {
  const alerts = useStore(phone, (state) => state.alerts);
  const isInSettings = useStore(phone, (state) => state.isInSettings);
  const storeView = useStore(phone, (state) => state.storeView);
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
          Set Location access, Notifications, Camera access or Battery here.
        </p>
      )}
      {storeView && (
        <div role="status">
          <button
            type="button"
            className="notice"
            onClick={() => phone.setState({ storeView: null })}
          >
            <strong>The app opened the {storeView}</strong>
            Tap to close it.
          </button>
        </div>
      )}
    </div>
  );
}
