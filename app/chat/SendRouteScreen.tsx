import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SharedPreview } from '@/components/feed/SharedPreview';
import { Page } from '@/components/layout/Page';
import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { SavedRoutes } from '@/components/routes/SavedRoutes';
import { Button } from '@/components/ui/Button';
import type { Route } from '@/domain/routes/route';
import { useAttempt } from '@/lib/hooks/useAttempt';
import { useSharedTrack } from '@/lib/hooks/useSecrets';
import { useSendMessage } from '@/lib/hooks/useThread';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

/** The rider picks a saved route, and sees what others will get of it before it goes. */
export function SendRouteScreen({ navigation, route }: ScreenProps<'SendRoute'>): ReactElement {
  const { t } = useTranslation('chat');
  const { hiddenEnds } = useSession();
  const attempt = useAttempt();
  const sendMessage = useSendMessage(route.params.conversationId);
  const [chosen, setChosen] = useState<Route | null>(null);
  const [sending, setSending] = useState(false);
  const shared = useSharedTrack(chosen?.track);

  async function choose(saved: Route): Promise<void> {
    if (await attempt(hiddenEnds.cover(saved.track))) setChosen(saved);
  }

  async function send(routeId: string): Promise<void> {
    setSending(true);
    if (await sendMessage({ routeId })) navigation.goBack();
    else setSending(false);
  }

  const top = <TopBar title={t('attach.route')} />;
  if (!chosen || !shared) {
    return (
      <PageFrame grouped top={top}>
        <SavedRoutes toShare onChoose={choose} />
      </PageFrame>
    );
  }
  const isVisible = shared.line.length > 0;
  const footer = (
    <>
      <Button
        label={t('sendRoute')}
        busy={sending}
        disabled={!isVisible}
        onPress={() => send(chosen.id)}
      />
      <Button label={t('otherRoute')} look="plain" size="small" onPress={() => setChosen(null)} />
    </>
  );
  return (
    <Page grouped top={top} footer={footer}>
      <SharedPreview track={shared} routeName={chosen.name} />
    </Page>
  );
}
