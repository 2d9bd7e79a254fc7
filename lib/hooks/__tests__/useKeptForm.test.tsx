import { act, renderHook } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';

import type { Media } from '@/domain/media/media';
import { open, phone, wait } from '@/lib/services/__tests__/story';
import { TIDY_AFTER_MS } from '@/lib/services/media/shelf';

import { useKeptForm } from '../useKeptForm';

const mockSession = () => phone.session;
let mockRoute: object;
jest.mock('@react-navigation/native', () => ({ useRoute: () => mockRoute }));
jest.mock('@/providers/contexts', () => ({ useSession: () => mockSession() }));

const BLANK = { make: '', photos: [] as Media[] };
const onRestore = jest.fn();

async function launchInto(name: string, id: string) {
  await open();
  await wait(TIDY_AFTER_MS);
  mockRoute = { name };
  return renderHook(() => {
    const form = useForm({ defaultValues: BLANK });
    const media = useWatch({ control: form.control, name: 'photos' });
    const forget = useKeptForm(form, { media, rest: id, onRestore });
    return { form, forget, isDirty: form.formState.isDirty };
  });
}

test('a form and its photo outlast kills and other forms, until it is forgotten', async () => {
  const first = await launchInto('EditScooter', 'first');
  const picked = [phone.files.addPhoto({ w: 100, h: 100 })];
  const { media } = await phone.session.shelf.add(picked, 'whole');
  await act(async () => {
    first.result.current.form.setValue('make', 'Apollo', { shouldDirty: true });
    first.result.current.form.setValue('photos', media, { shouldDirty: true });
  });
  first.unmount();

  const other = await launchInto('NewListing', 'other');
  expect(other.result.current.form.getValues()).toEqual(BLANK);
  other.unmount();
  (await launchInto('EditScooter', 'first')).unmount();

  const again = await launchInto('EditScooter', 'new');
  expect(again.result.current.form.getValues()).toEqual({ make: 'Apollo', photos: media });
  expect([again.result.current.isDirty, onRestore.mock.lastCall]).toEqual([true, ['first']]);
  expect(phone.files.documents.size).toBeGreaterThan(0);
  again.result.current.forget();
  again.unmount();

  const last = await launchInto('EditScooter', 'last');
  expect([last.result.current.form.getValues(), phone.files.documents.size]).toEqual([BLANK, 0]);
});
