/** A record's part as a form holds it, where any of `Empty` may not be filled in yet. */
export type Typed<Part, Empty extends keyof Part> = Omit<Part, Empty> & {
  [Field in Empty]: Part[Field] | null;
};

/** Shows each ¥0 as an empty field. */
export function zerosBlank<Part extends object>(part: Part): Part {
  const fields = Object.entries(part).map(([name, value]) => [name, value === 0 ? null : value]);
  return Object.fromEntries(fields);
}

/** Leaves out the empty fields, for the record's schema to give their default or ask for them. */
export function filledIn<Part>(values: {[Field in keyof Part]: Part[Field] | null}): Part {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)) as Part;
}
