import {z} from 'zod';
import {words} from '../validation';

/** Reopens the app when a consent ended outside it, as card authentication can. */
export const APP_RETURN_URL = 'choba://consent';

/** The app opens `url` and closes it again when the page moves on to `returnUrl`. */
export type ConsentStart = {url: string; returnUrl: string};

/** The query of the return URL, which the app hands back under its own token. */
export const consentResultSchema = z.object({
  state: words(200).min(1),
  code: words(2000).optional(),
  error: words(200).optional(),
});
export type ConsentResult = z.infer<typeof consentResultSchema>;
