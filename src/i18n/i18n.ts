import {formatYen, groupDigits} from '@choba/core/money';
import {type Language, type Text} from '@choba/core/text';
import {createInstance, type i18n} from 'i18next';
import {CATALOGS} from './catalogs';

type Catalogs = typeof CATALOGS;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    fallbackNS: 'common';
    resources: {[Area in keyof Catalogs]: Record<keyof Catalogs[Area], string>};
  }
}

function mapValues<From, To>(source: Record<string, From>, map: (value: From) => To) {
  return Object.fromEntries(Object.entries(source).map(([key, value]) => [key, map(value)]));
}

/**
 * Messages can use `{{amount, yen}}`, `{{n, digits}}` and `{{n, counted(one: entry; other: entries)}}`.
 * i18next's own plurals need `Intl.PluralRules`, which Hermes lacks, so never pass `count`.
 */
export function createI18n(language: Language): i18n {
  const translate = (catalog: Record<string, Text>) => mapValues(catalog, words => words[language]);
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {[language]: mapValues(CATALOGS, translate)},
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React never reads text as markup.
    interpolation: {escapeValue: false},
  });
  const {formatter} = instance.services;
  formatter?.add('yen', formatYen);
  formatter?.add('digits', groupDigits);
  formatter?.add('counted', (n, _, {one, other}) => `${groupDigits(n)} ${n === 1 ? one : other}`);
  return instance;
}
