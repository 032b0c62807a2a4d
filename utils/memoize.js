/** Caches `compute(object)` for as long as the immutable `object` is referenced. */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return (object) => {
    let result = cache.get(object);
    if (result === undefined) {
      result = compute(object);
      cache.set(object, result);
    }
    return result;
  };
}
