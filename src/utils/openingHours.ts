/** Puts each period of the free text `hours` on its own line. A period ends with a time. */
export function formatOpeningHours(hours: string): string {
  return hours.replace(/(:\d\d|\d ?[ap]m)[,;]\s+(?=[a-z])/gi, '$1\n');
}
