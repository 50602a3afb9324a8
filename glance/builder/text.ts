/** Shortens a formatted time for the smallest complications: "5:12 PM" becomes "5:12". */
export function removeDayPeriod(time: string): string {
  return time.replace(/ [AP]M$/, "");
}
