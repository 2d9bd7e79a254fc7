import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { createQueryClient } from '@/providers/queryCache';

import { Screen, Stack } from '../navigation/Stack';
import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import { WelcomeScreen } from './WelcomeScreen';

export function SignInJourney(): ReactElement {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <Stack>
        <Screen name="Welcome" component={WelcomeScreen} />
        <Screen name="Email" component={EmailScreen} />
        <Screen name="Code" component={CodeScreen} />
      </Stack>
    </QueryClientProvider>
  );
}
