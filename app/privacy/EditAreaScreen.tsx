import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { MapPanel } from '@/components/layout/MapPanel';
import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { AreaCanvas } from '@/components/sharing/AreaCanvas';
import { ShapeControls } from '@/components/sharing/ShapeControls';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { useConfirm } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { SPACE } from '@/constants/layout';
import { decodePath } from '@/domain/geo/polyline';
import { faultInOutline } from '@/domain/privacy/outline';
import { areaNameSchema } from '@/domain/privacy/privateArea';
import { useAreaDraft } from '@/lib/hooks/useAreaDraft';
import { useAreaChanges, usePrivateAreas } from '@/lib/hooks/usePrivateAreas';
import { useBeginSharing } from '@/lib/hooks/useSharing';

import type { ScreenProps, Screens } from '../navigation/Stack';

export function EditAreaScreen({ route }: ScreenProps<'EditArea' | 'DrawArea'>): ReactElement {
  const params: Partial<Screens['EditArea'] & Screens['DrawArea']> = route.params;
  const { t } = useTranslation('sharing');
  const confirm = useConfirm();
  const changes = useAreaChanges();
  const beginSharing = useBeginSharing();
  const [area] = useState(usePrivateAreas().find(({ id }) => id === params.id));
  const [saved] = useState(() => decodePath(area?.outline ?? ''));
  const draft = useAreaDraft(saved, params.around ? 'drawn' : 'circle');
  const fault = faultInOutline(draft.corners);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(areaNameSchema),
    defaultValues: { name: area?.name ?? changes.freeName },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const leave = useLeaveGuard(draft.changed || isDirty);

  const save = handleSubmit(async ({ name }) => {
    if (!(await changes.save(name, draft.corners, area?.id))) return;
    if (params.thenShare) await beginSharing();
    leave();
  });

  async function remove(id: string): Promise<void> {
    if ((await confirm(t('areas.delete', { returnObjects: true }))) && (await changes.remove(id)))
      leave();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <AreaCanvas draft={draft} saved={params.around ?? saved} />
      <MapPanel>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.form}
        >
          <ShapeControls draft={draft} fault={fault} />
          <FormField control={control} name="name" label={t('edit.name')} />
        </ScrollView>
        <Columns stacking>
          {area && (
            <Button label={t('edit.delete')} look="plainDanger" onPress={() => remove(area.id)} />
          )}
          <Button
            label={t('edit.save')}
            disabled={fault !== null}
            busy={isSubmitting}
            onPress={save}
          />
        </Columns>
      </MapPanel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, form: { gap: SPACE.md } });
