import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountStatus } from '@/lib/hooks/useAccountStatus';
import { usePermissionsExplained } from '@/lib/hooks/usePermissionSetup';
import { useSession } from '@/providers/contexts';

import { FindingProfileScreen } from '../onboarding/FindingProfileScreen';
import { OnboardingJourney } from '../onboarding/OnboardingJourney';
import { PermissionsScreen } from '../onboarding/PermissionsScreen';
import { HiddenJourney } from '../trust/HiddenJourney';
import { RidingJourney } from './RidingJourney';

/** Leads a signed-in rider through whatever part of onboarding is left. */
export function ProfileGate(): ReactElement {
  const { value: preferences, fresh } = useStore(useSession().preferences.state);
  const [explained, markExplained] = usePermissionsExplained();
  const status = useAccountStatus();

  if (status === 'hidden') return <HiddenJourney />;
  if (status === 'deleted') return <FindingProfileScreen />;
  if (!preferences && fresh) return <OnboardingJourney />;
  if (!preferences || explained === null) return <FindingProfileScreen />;
  return explained ? <RidingJourney /> : <PermissionsScreen onDone={markExplained} />;
}
