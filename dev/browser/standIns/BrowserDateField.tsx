import type { DateField } from '@/lib/ports/DateField';

export const BrowserDateField: DateField = () => null;
