import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { REPORT_REASONS, reportSchema } from '@/domain/social/report';
import { useReport } from '@/lib/hooks/useReport';
import { useChangeTie } from '@/lib/hooks/useTies';

import type { ScreenProps } from '../navigation/Stack';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { riderId, name, target } = route.params;
  const { t } = useTranslation('social');
  const report = useReport();
  const changeTie = useChangeTie(riderId);
  const [alsoBlock, setAlsoBlock] = useState(false);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { targetType: 'rider', targetId: riderId, ...target, note: '' },
  });
  const [reason, note] = useWatch({ control, name: ['reason', 'note'] });
  const leave = useLeaveGuard(note.trim() !== '');

  const send = handleSubmit(async (filled) => {
    // The block comes first, and holds even if the report cannot be sent.
    if (alsoBlock) await changeTie('block');
    report.mutate(filled, {
      onSuccess() {
        toast.success(t('report.done'));
        leave();
      },
    });
  });

  return (
    <Page
      grouped
      top={<TopBar title={t('report.title', { name })} />}
      footer={
        <>
          {report.error && <FailureCallout error={report.error} onRetry={send} />}
          <Button
            label={t('report.send')}
            disabled={!reason}
            busy={report.isPending}
            onPress={send}
          />
        </>
      }
    >
      <Text color="secondText">{t('report.body')}</Text>
      <RowGroup caption={t('report.reason')}>
        {REPORT_REASONS.map((value) => (
          <Row
            key={value}
            title={t(`report.reasons.${value}`)}
            chosen={value === reason}
            onPress={() => setValue('reason', value)}
          />
        ))}
      </RowGroup>
      <Card>
        <FormField control={control} name="note" label={t('report.note')} multiline />
      </Card>
      {riderId !== '' && (
        <RowGroup>
          <Row title={t('report.alsoBlock')}>
            <Toggle label={t('report.alsoBlock')} value={alsoBlock} onChange={setAlsoBlock} />
          </Row>
        </RowGroup>
      )}
    </Page>
  );
}
