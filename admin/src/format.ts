const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeStyle: 'short' });
const LIST_FORMAT = new Intl.ListFormat('en-US');

export function formatList(entries: string[]): string {
  return LIST_FORMAT.format(entries);
}

export function formatDateTime(timestamp: string): string {
  return DATE_TIME_FORMAT.format(new Date(timestamp));
}

export function joinDetails(details: (string | null)[]): string {
  return details.filter((detail) => detail !== null && detail !== '').join(' · ');
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions(labels: Record<string, string>): Option<string>[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
