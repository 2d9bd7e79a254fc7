import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePermissionsExplained } from '@/lib/hooks/usePermissionSetup';
import { useSession } from '@/providers/contexts';

import { FindingProfileScreen } from '../onboarding/FindingProfileScreen';
import { OnboardingJourney } from '../onboarding/OnboardingJourney';
import { PermissionsScreen } from '../onboarding/PermissionsScreen';
import { RidingJourney } from './RidingJourney';

/** Leads a signed-in rider through whatever part of onboarding is left. */
export function ProfileGate(): ReactElement {
  const { value: preferences, fresh } = useStore(useSession().preferences.state);
  const [explained, markExplained] = usePermissionsExplained();

  if (!preferences && fresh) return <OnboardingJourney />;
  if (!preferences || explained === null) return <FindingProfileScreen />;
  return explained ? <RidingJourney /> : <PermissionsScreen onDone={markExplained} />;
}
