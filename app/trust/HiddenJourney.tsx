import { type ReactElement, useEffect } from 'react';

import { reportError } from '@/lib/utils/reportError';
import { useSession } from '@/providers/contexts';

import { Screen, Stack } from '../navigation/Stack';
import { TermsScreen } from '../settings/TermsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { HiddenScreen } from './HiddenScreen';

/** All that is left of the app while a moderator has hidden its rider. */
export function HiddenJourney(): ReactElement {
  const { recorder, explorer } = useSession();

  // No screen here could stop these. A finished ride waits on the phone.
  useEffect(() => {
    Promise.all([recorder.finish(), explorer.switchOff()]).catch(reportError);
  }, [recorder, explorer]);

  return (
    <Stack>
      <Screen name="AccountHidden" component={HiddenScreen} />
      <Screen name="Terms" component={TermsScreen} />
      <Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack>
  );
}
