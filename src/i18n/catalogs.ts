import {accountsWords} from './catalogs/accounts';
import {authWords} from './catalogs/auth';
import {booksWords} from './catalogs/books';
import {commonWords} from './catalogs/common';
import {consumptionTaxWords} from './catalogs/consumptionTax';
import {deductionsWords} from './catalogs/deductions';
import {filingWords} from './catalogs/filing';
import {homeWords} from './catalogs/home';
import {journalWords} from './catalogs/journal';
import {onboardingWords} from './catalogs/onboarding';
import {returnWords} from './catalogs/return';
import {reviewWords} from './catalogs/review';
import {scanWords} from './catalogs/scan';
import {settingsWords} from './catalogs/settings';
import {syncWords} from './catalogs/sync';

/** One i18next namespace for each area of the app. */
export const CATALOGS = {
  common: commonWords,
  auth: authWords,
  onboarding: onboardingWords,
  home: homeWords,
  journal: journalWords,
  books: booksWords,
  review: reviewWords,
  accounts: accountsWords,
  scan: scanWords,
  deductions: deductionsWords,
  return: returnWords,
  consumptionTax: consumptionTaxWords,
  filing: filingWords,
  settings: settingsWords,
  sync: syncWords,
};
