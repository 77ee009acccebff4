/** `Object.keys`, with the key type of `record`. */
export function listKeys<Key extends string>(
  record: Record<Key, unknown>,
): Key[] {
  return Object.keys(record).filter((key): key is Key => key in record);
}
