/** Returns the start of the local calendar day that is `dayOffset` days after `date`. */
export function getStartOfDay(date: Date, dayOffset = 0): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset);
}
