export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Words for a user. Both languages travel together, so neither can go missing. */
export type Text = Readonly<Record<Language, string>>;

export function text(ja: string, en: string): Text {
  return {ja, en};
}

/** A name, or anything else that reads the same in both languages. */
export function asWritten(words: string): Text {
  return text(words, words);
}

/** 見出し：内容, Heading: words */
export function headed(heading: Text, words: Text): Text {
  return text(`${heading.ja}：${words.ja}`, `${heading.en}: ${words.en}`);
}

/** 甲、乙、丙 or A, B, C */
export function commaList(items: readonly Text[]): Text {
  return text(items.map(({ja}) => ja).join('、'), items.map(({en}) => en).join(', '));
}

/** Full-width kana and half-width Latin letters and digits. */
export function inUsualWidth(words: string): string {
  return (
    words
      // Some banks print voicing marks as characters of their own (ト゛).
      .replace(/\u309b/g, '\u3099')
      .replace(/\u309c/g, '\u309a')
      .normalize('NFKC')
      // On iOS, NFKC may leave a half-width voicing mark uncombined.
      .normalize('NFC')
  );
}

/** Folds width, case, kana type and spacing, so that ｱﾏｿﾞﾝ, アマゾン and あまぞん compare equal. */
export function searchKey(words: string): string {
  return inUsualWidth(words)
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, kana => String.fromCharCode(kana.charCodeAt(0) + 0x60))
    .replace(/\s+/g, '');
}
