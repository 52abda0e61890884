/** Only changed fields are sent, so that edits of different fields on two phones both survive. */
export function pickChangedFields<T extends object>(current: T, fields: Partial<T>): Partial<T> {
  const entries = Object.entries(fields).filter(
    ([key, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(current[key as keyof T]),
  );
  return Object.fromEntries(entries) as Partial<T>;
}
