interface Memory<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

function remembering<Key, Value>(
  memory: Memory<Key, Value>,
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return (key) => {
    let value = memory.get(key);
    if (value === undefined) memory.set(key, (value = compute(key)));
    return value;
  };
}

/** Works out something about a catalogue or product once, for as long as that object lives. */
export function oncePer<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  return remembering(new WeakMap<Key, Value>(), compute);
}

/** Nothing is ever forgotten, so this is for names of which there are few: notes, zones, currencies. */
export function oncePerName<Value>(compute: (name: string) => Value): (name: string) => Value {
  return remembering(new Map<string, Value>(), compute);
}
