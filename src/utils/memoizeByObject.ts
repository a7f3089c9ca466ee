/** Caches the result of `computeValue` for as long as its argument is alive. */
export function memoizeByObject<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return key => {
    const value = cache.get(key) ?? computeValue(key);
    cache.set(key, value);
    return value;
  };
}
