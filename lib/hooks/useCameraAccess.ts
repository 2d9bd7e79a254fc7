import { useEffect, useState } from 'react';

import type { CameraAccess } from '@/lib/ports/CameraGate';
import { reportError } from '@/lib/utils/reportError';
import { useServices } from '@/providers/contexts';

/** The function asks the rider if need be, and tells whether the camera may open. */
export function useCameraAccess(): [CameraAccess, () => Promise<boolean>] {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>('unasked');

  useEffect(() => {
    const read = (): void => void camera.read().then(setAccess, reportError);
    read();
    return camera.onStale(read);
  }, [camera]);

  async function ask(): Promise<boolean> {
    const answer = await camera.ask();
    setAccess(answer);
    return answer === 'allowed';
  }
  return [access, ask];
}
