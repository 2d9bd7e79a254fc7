import { useStore } from 'zustand';

import type { Controls } from './controls';

/** What a phone would show outside the app. */
export function Notices({ phone }: Controls) {
  const alerts = useStore(phone, (state) => state.alerts);
  const isInSettings = useStore(phone, (state) => state.isInSettings);
  return (
    <div className="notices">
      {alerts.map(({ id, notice }) => (
        <p key={id} role="status" className="notice">
          <strong>Notification: {notice.title}</strong>
          {notice.body}
        </p>
      ))}
      {isInSettings && (
        <p role="status" className="notice">
          <strong>The app opened the system’s Settings</strong>
          Set Location access or Notifications here.
        </p>
      )}
    </div>
  );
}
