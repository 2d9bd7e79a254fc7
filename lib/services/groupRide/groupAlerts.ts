import type { Change, News } from '@/domain/groupRide/news';
import { SECOND_MS } from '@/domain/time';
import { request } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';
import type { Alert } from '@/lib/ports/DeviceAlerts';
import { reportError } from '@/lib/utils/reportError';

import type { SessionParts } from '../riderSession';

interface GroupAlerts {
  raise(news: News): Promise<void>;
  raiseEnd(): Promise<void>;
}

/** An alert without a name is better than a late one. */
const NAME_PATIENCE_MS = 3 * SECOND_MS;
/** Good news replaces the bad news that it ends. */
const TOPICS = { dropped: 'gap', back: 'gap', offRoute: 'route', onRoute: 'route' } as const;

export function createGroupAlerts({ riderId: ownId, api, device }: SessionParts): GroupAlerts {
  const show = (topic: string, alert: Alert): Promise<void> =>
    device.alerts.show(`group-${topic}`, alert).catch(reportError);
  const nameOf = (riderId: string): Promise<string> =>
    request(() => api.riders.get(riderId), NAME_PATIENCE_MS).then(
      ({ displayName }) => displayName,
      () => i18n.t('groupRide:aRider'),
    );

  /** One alert for all, or a split of a large group would sound a hundred times. */
  async function showAbout(
    [first, ...others]: readonly string[],
    what: Change | News['signals'][number]['kind'],
    topic: string,
  ): Promise<void> {
    if (first === undefined) return;
    const name = await nameOf(first);
    const count = others.length;
    await show(`${topic}-${first}`, {
      title: i18n.t(`groupRide:alerts.others.${what}`),
      body: count > 0 ? i18n.t('groupRide:alerts.andOthers', { name, count }) : name,
    });
  }

  return {
    async raise({ changes, signals }) {
      const moves = (Object.keys(TOPICS) as Change[]).flatMap((change) => [
        changes[change].includes(ownId) &&
          show(TOPICS[change], i18n.t(`groupRide:alerts.own.${change}`, { returnObjects: true })),
        showAbout(
          changes[change].filter((id) => id !== ownId),
          change,
          TOPICS[change],
        ),
      ]);
      const calls = [...new Set(signals.map(({ kind }) => kind))].map((kind) => {
        const senders = signals.filter((one) => one.kind === kind).map(({ riderId }) => riderId);
        return showAbout(senders, kind, 'signal');
      });
      await Promise.all([...moves, ...calls]);
    },
    raiseEnd: () => show('gap', i18n.t('groupRide:ended', { returnObjects: true })),
  };
}
