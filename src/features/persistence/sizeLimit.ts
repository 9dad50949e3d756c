// Android cannot read an AsyncStorage row over about 2 MB. A character of JSON takes at most
// 3 bytes there, redux-persist's second encoding included.
export const MAX_STORED_JSON_LENGTH = 600_000;

/** Takes `items` in order, skipping each one that would bring the total over `maxJsonLength`. */
export function takeWithinJsonLength<Item extends {jsonLength: number}>(
  items: Item[],
  maxJsonLength: number,
): Item[] {
  let totalLength = 0;
  return items.filter(({jsonLength}) => {
    if (totalLength + jsonLength > maxJsonLength) {
      return false;
    }
    totalLength += jsonLength;
    return true;
  });
}
