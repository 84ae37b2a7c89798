interface LocaleWithWeek extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

// 0 is Sunday. expo-localization gives no weekday in browsers, and those without week data start on Monday.
export function firstWeekday(): number {
  const locale: LocaleWithWeek = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
