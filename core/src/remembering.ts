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
