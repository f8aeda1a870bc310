import { randomUUID } from 'node:crypto';

/** Returns the instant at local `time` (HH:MM), `dayOffset` days from today. */
export function getRelativeInstant(dayOffset: number, time: string): string {
  return new Date(`${getRelativeDate(dayOffset)}T${time}`).toISOString();
}

/** Returns the local date `dayOffset` days from today, as YYYY-MM-DD. */
export function getRelativeDate(dayOffset: number): string {
  const today = new Date();
  const date = new Date(Date.UTC(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset));
  return date.toISOString().slice(0, 10);
}

export function createRecordFields(): { id: string; updatedAt: string; deleted: boolean } {
  return { id: randomUUID(), updatedAt: new Date().toISOString(), deleted: false };
}
