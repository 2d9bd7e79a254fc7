import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/Dialog';

/** Asks before unsaved work is left behind. Returns the way to leave once it is saved. */
export function useLeaveGuard(unsaved: boolean, onLeave?: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirm(t('unsaved', { returnObjects: true })))) {
      onLeave?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
