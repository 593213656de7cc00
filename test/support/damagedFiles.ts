import fc from 'fast-check';

const scraps = fc.oneof(
  fc.uint8Array({maxLength: 4}),
  fc
    .constantFrom('', ',', '"', '\n', '-', '0', '99999999999', '/', '合計', '__proto__')
    .map(scrap => Buffer.from(scrap)),
);

/** One of the samples with a few stretches cut out, overwritten or put in. */
export function damaged(samples: Uint8Array[]): fc.Arbitrary<Uint8Array> {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(6), scraps), {minLength: 1, maxLength: 4});
  return fc.tuple(fc.constantFrom(...samples), edits).map(([sample, list]) =>
    list.reduce((bytes, [place, cut, scrap]) => {
      const at = place % (bytes.length + 1);
      return Buffer.concat([bytes.subarray(0, at), scrap, bytes.subarray(at + cut)]);
    }, sample),
  );
}
