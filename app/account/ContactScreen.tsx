import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { FormField } from '@/components/ui/FormField';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { SIZE } from '@/constants/layout';
import { FEEDBACK_LIMITS, FEEDBACK_TOPICS, feedbackSchema } from '@/domain/account/feedback';
import { useFeedback } from '@/lib/hooks/useFeedback';

import type { ScreenProps } from '../navigation/Stack';

export function ContactScreen({ navigation }: ScreenProps<'Contact'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { draft, keepDraft, sending } = useFeedback();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { topic: FEEDBACK_TOPICS[0], message: draft },
  });
  const topic = useWatch({ control, name: 'topic' });

  const send = handleSubmit((feedback) =>
    sending.mutate(feedback, {
      onSuccess() {
        toast.success(t('contact.sent'));
        navigation.goBack();
      },
    }),
  );

  return (
    <Page
      grouped
      top={<TopBar title={t('contact.title')} />}
      footer={
        <>
          {sending.error && <FailureCallout error={sending.error} onRetry={send} />}
          <Button label={t('common:send')} busy={sending.isPending} onPress={send} />
        </>
      }
    >
      <Text color="secondText">{t('contact.body')}</Text>
      <Card>
        <Segmented
          label={t('contact.topic')}
          options={FEEDBACK_TOPICS.map((value) => ({ value, label: t(`contact.topics.${value}`) }))}
          value={topic}
          onChange={(value) => setValue('topic', value)}
        />
        <FormField
          control={control}
          name="message"
          label={t('contact.message')}
          hint={t('common:counter', {
            length: draft.length,
            longest: FEEDBACK_LIMITS.longestMessage,
          })}
          limits={FEEDBACK_LIMITS}
          multiline
          readOnly={sending.isPending}
          style={styles.message}
          onChangeText={keepDraft}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  message: { height: 3 * SIZE.field, textAlignVertical: 'top' },
});
