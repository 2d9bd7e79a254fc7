import type { BrowserContext } from '@playwright/test';

/** One connection of the SDK's listeners. Its messages are numbered, and must come in order. */
interface Channel {
  url?: URL;
  sent: number;
  readonly targets: Set<number>;
}

function note(channel: Channel, form: URLSearchParams): void {
  const count = Number(form.get('count'));
  channel.sent = Math.max(channel.sent, Number(form.get('ofs')) + count);
  for (let index = 0; index < count; index++) {
    const { addTarget, removeTarget } = JSON.parse(form.get(`req${index}___data__`)!);
    if (addTarget) channel.targets.add(addTarget.targetId);
    else channel.targets.delete(removeTarget);
  }
}

async function removeTargets({ url, sent, targets }: Channel): Promise<void> {
  if (!url || targets.size === 0) return;
  const [SID, database] = [url.searchParams.get('SID')!, url.searchParams.get('database')!];
  url.search = String(new URLSearchParams({ VER: '8', database, SID, RID: '0' }));
  const form = new URLSearchParams({ count: String(targets.size), ofs: String(sent) });
  [...targets].forEach((removeTarget, index) =>
    form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  await fetch(url, { method: 'POST', body: form });
}

/**
 * The Firestore emulator keeps the listeners of a closed or reloaded page, and runs them at every
 * write to their collection. The returned function removes them, as the SDK would have.
 */
export async function noteListeners(context: BrowserContext): Promise<() => Promise<unknown>> {
  // The SDK closes a channel with a beacon, after which its listeners can no longer be removed.
  await context.addInitScript('navigator.sendBeacon = () => true');
  const channels: Channel[] = [];
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (!url.pathname.endsWith('/Listen/channel')) return;
    // Only a channel's first request has no session id.
    if (!url.searchParams.has('SID')) channels.push({ sent: 0, targets: new Set() });
    const channel = channels.at(-1)!;
    if (url.searchParams.has('SID')) channel.url ??= url;
    note(channel, new URLSearchParams(request.postData() ?? ''));
  });
  return () => Promise.all(channels.map(removeTargets));
}
