import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { SIZE } from '@/constants/layout';
import { capacityOf, mayMeetAt, mayStartAt, meetupFormSchema } from '@/domain/meetups/form';
import { type Meetup, MEETUP_LIMITS } from '@/domain/meetups/meetup';
import { useSaveMeetup } from '@/lib/hooks/useMeetupPlan';
import { useNow } from '@/lib/hooks/useNow';
import { usePrivateAreas } from '@/lib/hooks/usePrivateAreas';
import { useServices } from '@/providers/contexts';

import { PlaceField, StartField } from './PlanFields';
import { RouteField } from './RouteField';

interface Props {
  readonly before?: Meetup;
  /** Undefined while the route is as it was. */
  readonly chosenRouteId?: string | null;
  onRemoveRoute(): void;
}

const USUAL = { hour: 18, capacity: 20 } as const;

const valuesOf = (meetup: Meetup | undefined, now: number) => ({
  title: meetup?.title ?? '',
  description: meetup?.description ?? '',
  startsAt: meetup?.startsAt ?? dayjs(now).add(1, 'day').hour(USUAL.hour).startOf('hour').valueOf(),
  place: meetup?.place ?? null,
  capacity: String(meetup?.capacity ?? USUAL.capacity),
});

export function MeetupForm({ before, chosenRouteId, onRemoveRoute }: Props): ReactElement {
  const { t } = useTranslation(['meetups', 'common']);
  const navigation = useNavigation();
  const { random } = useServices();
  const areas = usePrivateAreas();
  const now = useNow();
  const save = useSaveMeetup();
  // One id for every try, so that a lost reply cannot lead to two meetups.
  const [id] = useState(() => before?.id ?? random.id());
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(meetupFormSchema),
    defaultValues: valuesOf(before, now),
  });
  const { isDirty, isSubmitted } = formState;
  const [startsAt, place] = useWatch({ control, name: ['startsAt', 'place'] });
  const savedRouteId = chosenRouteId === undefined ? (before?.savedRouteId ?? null) : chosenRouteId;
  const leave = useLeaveGuard(isDirty || chosenRouteId !== undefined);

  const isUntimely = !mayStartAt(startsAt, before?.startsAt, now);
  const isSecret = place !== null && !mayMeetAt(place, before?.place, areas);
  const placeProblem = isSecret ? 'privatePlace' : isSubmitted && !place && 'noPlace';

  const send = handleSubmit((filled) => {
    if (!place || isSecret || isUntimely) return;
    const onSuccess = (): void => {
      leave();
      if (!before) navigation.navigate('Meetup', { id });
    };
    const capacity = capacityOf(filled.capacity);
    save.mutate({ ...filled, id, place, capacity, savedRouteId }, { onSuccess });
  });

  return (
    <Page
      grouped
      top={<TopBar title={t(before ? 'edit' : 'plan')} />}
      footer={
        <>
          {isSubmitted && (isUntimely || placeProblem) ? (
            <Text type="small" color="danger" centred>
              {t(isUntimely ? 'problems.checkStart' : 'problems.checkPlace')}
            </Text>
          ) : (
            save.error && <FailureCallout error={save.error} onRetry={send} />
          )}
          <Button
            label={t(before ? 'common:save' : 'form.create')}
            busy={save.isPending}
            onPress={send}
          />
        </>
      }
    >
      <Card>
        <FormField
          control={control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titleExample')}
          maxLength={MEETUP_LIMITS.longestMeetupTitle}
        />
        <StartField
          value={startsAt}
          error={isUntimely && t('common:failures.meetup_time')}
          onChange={(at) => setValue('startsAt', at, { shouldDirty: true })}
        />
        <PlaceField
          value={place}
          error={placeProblem && t(`problems.${placeProblem}`)}
          onChange={(at) => setValue('place', at, { shouldDirty: true })}
        />
      </Card>
      <RouteField savedRouteId={savedRouteId} place={place} onRemove={onRemoveRoute} />
      <Card>
        <FormField
          control={control}
          name="capacity"
          label={t('form.capacity')}
          hint={t('form.capacityHint', MEETUP_LIMITS)}
          limits={MEETUP_LIMITS}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="description"
          label={t('form.description')}
          placeholder={t('form.descriptionExample')}
          multiline
          style={styles.description}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 2 * SIZE.field, textAlignVertical: 'top' },
});
