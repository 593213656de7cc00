import type {Language, Text} from '@choba/core/text';
import {createContext, useContext} from 'react';

export const LanguageContext = createContext<Language>('ja');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

const PICKERS = {ja: (words: Text) => words.ja, en: (words: Text) => words.en};

/** For words that come from the core or the server: `const say = useText(); say(account.name)`. */
export function useText(): (words: Text) => string {
  return PICKERS[useLanguage()];
}
