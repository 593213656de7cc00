import {type ConsentResult, consentResultSchema} from '@choba/core/api/consent';

export function mayBrowse(url: string, allowsPlainHttp: boolean): boolean {
  return (allowsPlainHttp ? /^https?:\/\//i : /^https:\/\//i).test(url);
}

/** What a consent page answered, if `url` is its return to `returnUrl`. */
export function consentResultIn(url: string, returnUrl: string): ConsentResult | null {
  if (!url.startsWith(`${returnUrl}?`)) {
    return null;
  }
  const query: Record<string, string> = {};
  new URLSearchParams(url.slice(returnUrl.length + 1).split('#')[0]).forEach((value, name) => {
    query[name] = value;
  });
  return consentResultSchema.safeParse(query).data ?? null;
}
