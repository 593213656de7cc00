/** A field's likeliest value. One that is not `sure` gets a second look, then the user's. */
export type Picked<T> = {value: T | null; sure: boolean};

/** The text of a paper's rows, from one pass over it. A tab parts the lines of a row. */
export type Transcript = readonly string[];
