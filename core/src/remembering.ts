const MOST_REMEMBERED = 50_000;

/** Works out each input once, for as long as the inputs stay few enough to keep. */
export function remembering<Input, Result>(
  work: (input: Input) => Result,
): (input: Input) => Result {
  const known = new Map<Input, Result>();
  return input => {
    let result = known.get(input);
    if (result === undefined) {
      if (known.size === MOST_REMEMBERED) {
        known.clear();
      }
      result = work(input);
      known.set(input, result);
    }
    return result;
  };
}

/** Works out each object once, and forgets the result with the object. */
export function rememberingEach<Input extends object, Result>(
  work: (input: Input) => Result,
): (input: Input) => Result {
  const known = new WeakMap<Input, Result>();
  return input => known.get(input) ?? known.set(input, work(input)).get(input)!;
}
