import { createContext } from 'react';

import type { Language } from '@/domain/rider/preferences';

export const LanguageContext = createContext<Language>('en');
