export type Direction = 'ltr' | 'rtl';

export function directionOfLanguage(language: string): Direction {
  return language === 'ar' || language === 'he' ? 'rtl' : 'ltr';
}
