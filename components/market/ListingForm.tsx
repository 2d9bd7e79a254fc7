import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { MediaTray } from '@/components/media/MediaTray';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { LatLng } from '@/domain/geo/point';
import { type ListingEntries, listingFormSchema } from '@/domain/market/form';
import { type Listing, MARKET_LIMITS } from '@/domain/market/listing';
import { typePrice } from '@/domain/market/price';
import { useKeptForm } from '@/lib/hooks/useKeptForm';
import { useSaveListing } from '@/lib/hooks/useMarket';
import { useIsPreparingMedia } from '@/lib/hooks/useMedia';
import { deviceCurrency, deviceDecimalMark } from '@/lib/i18n/device';
import { useServices } from '@/providers/contexts';

import { AreaMap } from './AreaMap';
import { ItemFields } from './ItemFields';
import { PriceFields } from './PriceFields';
import { SafetyNote } from './SafetyNote';

interface Props {
  /** Left out for a new one. */
  readonly listing?: Listing;
  /** Its place, unless the rider picks another. */
  readonly near: LatLng;
}

function entriesOf(listing: Listing | undefined): ListingEntries {
  const decimalMark = deviceDecimalMark();
  return {
    photos: listing?.photos ?? [],
    title: listing?.title ?? '',
    category: listing?.category ?? 'scooter',
    condition: listing?.condition ?? 'used',
    description: listing?.description ?? '',
    price: {
      typed: listing ? typePrice(listing, decimalMark) : '',
      currency: listing?.currency ?? deviceCurrency(),
      decimalMark,
      meant: listing?.priceMinor ?? null,
    },
  };
}

export function ListingForm({ listing, near }: Props): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { random } = useServices();
  // Made once, so that sending again after a lost reply makes no second listing.
  const [id, setId] = useState(() => listing?.id ?? random.id());
  const [picked, setPicked] = useState<LatLng | null>(null);
  const form = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues: entriesOf(listing),
  });
  const { control } = form;
  const photos = useController({ control, name: 'photos' }).field;
  const forget = useKeptForm(form, {
    media: photos.value,
    rest: { id, picked },
    onRestore(kept) {
      setId(kept.id);
      setPicked(kept.picked);
    },
  });
  const leave = useLeaveGuard(useFormState({ control }).isDirty || picked !== null, forget);
  const { saving, uploaded } = useSaveListing(Boolean(listing));
  const isPreparing = useIsPreparingMedia();
  const lacksPhoto = photos.value.length === 0;
  const place = picked ?? near;

  function finish(): void {
    if (!listing) toast.success(t('form.published'));
    leave();
  }
  const save = form.handleSubmit(({ price, ...item }) =>
    saving.mutate({ id, place, ...item, ...price }, { onSuccess: finish }),
  );

  const footer = (
    <>
      {saving.error && <FailureCallout error={saving.error} onRetry={save} />}
      {saving.isPending && <ProgressBar share={uploaded} color="tint" />}
      {lacksPhoto && (
        <Text type="small" color="secondText" centred>
          {t('problems.photos')}
        </Text>
      )}
      <Button
        label={t(listing ? 'common:save' : 'form.publish')}
        busy={saving.isPending}
        disabled={lacksPhoto || isPreparing}
        onPress={save}
      />
    </>
  );
  return (
    <Page grouped top={<TopBar title={t(listing ? 'form.edit' : 'form.new')} />} footer={footer}>
      <Section caption={t('form.photos')}>
        <MediaTray
          media={photos.value}
          most={MARKET_LIMITS.mostListingPhotos}
          onChange={photos.onChange}
        />
      </Section>
      <FormProvider {...form}>
        <ItemFields />
        <PriceFields />
      </FormProvider>
      <Section caption={t('detail.area')}>
        <AreaMap label={t('form.pickArea')} place={place} onPick={setPicked} />
        <Text type="small" color="secondText">
          {t('form.areaHint')}
        </Text>
      </Section>
      <SafetyNote />
    </Page>
  );
}
