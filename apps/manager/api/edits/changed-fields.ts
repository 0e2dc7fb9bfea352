import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * The fields of `after` that differ from `before`. Pass as `before` what the form opened with, not a
 * later reload, so that a colleague's change to another field is left alone.
 */
export function changedFields<Fields extends object>(
  before: NoInfer<Partial<Fields>>,
  after: Fields,
): Partial<Fields> {
  const differs = (name: string) => {
    const old = before[name as keyof Fields];
    return replaceEqualDeep(old, after[name as keyof Fields]) !== old;
  };
  // The server sets or clears a pin whole.
  const isSent = (name: string) =>
    name === 'lat' || name === 'lng' ? differs('lat') || differs('lng') : differs(name);
  return Object.fromEntries(Object.entries(after).filter(([name]) => isSent(name))) as Partial<Fields>;
}
