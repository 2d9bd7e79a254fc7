type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

/** In the phone's time zone. It names a ride, as in "Evening ride". */
export function timeOfDay(at: number): TimeOfDay {
  const hour = new Date(at).getHours();
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}
