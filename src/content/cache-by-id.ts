/** Calls `loadValue` once for each id. Undefined is not cached, so unknown ids cannot make the cache grow. */
export function cacheById<Value>(loadValue: (id: string) => Value): (id: string) => Value {
  const valuesById = new Map<string, Value>();
  return (id) => {
    const value = valuesById.get(id) ?? loadValue(id);
    if (value !== undefined) {
      valuesById.set(id, value);
    }
    return value;
  };
}
