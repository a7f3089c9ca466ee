/** Whether one substitution, insertion or deletion makes the keys equal. */
function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  const firstRest = first.slice(
    first.length < second.length ? index : index + 1,
  );
  const secondRest = second.slice(
    second.length < first.length ? index : index + 1,
  );
  return firstRest === secondRest;
}

/** A receiver appends pairs such as "k4" to the end of a message. */
function hasStraySuffix(key: string, nameKey: string): boolean {
  return (
    key.length === nameKey.length + 2 &&
    key.startsWith(nameKey) &&
    /\d$/.test(key)
  );
}

/** Whether `key` can be `nameKey` cut off or with a bit error. */
export function isCorruptedName(key: string, nameKey: string): boolean {
  return (
    nameKey.startsWith(key) ||
    isWithinOneEdit(key, nameKey) ||
    hasStraySuffix(key, nameKey)
  );
}
