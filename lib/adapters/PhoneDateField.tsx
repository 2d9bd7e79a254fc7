import type { DateField } from '@/lib/ports/DateField';

export const PhoneDateField: DateField = () => null;
