import type { i18n as Translator } from 'i18next';

import type { Notification } from '@/domain/inbox/notification';
import type { BadgeCode } from '@/domain/rider/badges';
import { rankAt } from '@/domain/rider/ranks';

interface Wording {
  readonly title: string;
  /** Empty where the title says it all. */
  readonly body: string;
}

export function wordNotification({ t }: Translator, notification: Notification): Wording {
  const { kind, actorName: name, detail, count } = notification;
  switch (kind) {
    case 'like': {
      const key = count > 1 ? 'inbox:likes' : 'inbox:kinds.like';
      return { title: t(key, { name, count: count - 1 }), body: '' };
    }
    case 'rank': {
      const rank = t(`profile:ranks.${rankAt(count).name}`);
      return { title: t('inbox:kinds.rank', { rank }), body: '' };
    }
    case 'badge': {
      const badge = t(`profile:badges.${detail as BadgeCode}.title`);
      return { title: t('inbox:kinds.badge', { badge }), body: '' };
    }
    default:
      return { title: t(`inbox:kinds.${kind}`, { name }), body: detail };
  }
}
