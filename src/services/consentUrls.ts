import {type ConsentResult, consentResultSchema} from '@choba/core/api/consent';

export function mayBrowse(url: string, allowsPlainHttp: boolean): boolean {
  return (allowsPlainHttp ? /^https?:\/\//i : /^https:\/\//i).test(url);
}

/** What a consent page answered, if `url` is its return to `returnUrl`. */
export function consentResultIn(url: string, returnUrl: string): ConsentResult | null {
  if (!url.startsWith(`${returnUrl}?`)) {
    return null;
  }
  // React Native's URLSearchParams would cut a code at its first "=".
  const pairs = url.replace(/#.*/, '').matchAll(/[?&](\w+)=([^&]*)/g);
  try {
    const query = Array.from(pairs, ([, name, value = '']) => [
      name,
      decodeURIComponent(value.replaceAll('+', ' ')),
    ]);
    return consentResultSchema.parse(Object.fromEntries(query));
  } catch {
    return null;
  }
}
