// A month is a "YYYY-MM" string, so months sort as strings.

/** `monthCount` can be negative. */
export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 'YYYY-MM'.length);
}

/** Returns the months from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth: string, lastMonth: string): string[] {
  const months: string[] = [];
  for (
    let month = firstMonth;
    month <= lastMonth;
    month = addMonths(month, 1)
  ) {
    months.push(month);
  }
  return months;
}
