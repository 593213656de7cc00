import {accountsScreens} from '../screens/accounts/routes';
import {authScreens} from '../screens/auth/routes';
import {booksScreens} from '../screens/books/routes';
import {consumptionTaxScreens} from '../screens/consumptionTax/routes';
import {deductionsScreens} from '../screens/deductions/routes';
import {filingScreens} from '../screens/filing/routes';
import {journalScreens} from '../screens/journal/routes';
import {onboardingScreens} from '../screens/onboarding/routes';
import {returnScreens} from '../screens/return/routes';
import {reviewScreens} from '../screens/review/routes';
import {scanScreens} from '../screens/scan/routes';
import {settingsScreens} from '../screens/settings/routes';
import {syncScreens} from '../screens/sync/routes';
import type {Screens} from './routes';

export const SIGNED_IN_SCREENS: Screens = {
  ...onboardingScreens,
  ...journalScreens,
  ...booksScreens,
  ...reviewScreens,
  ...accountsScreens,
  ...scanScreens,
  ...deductionsScreens,
  ...returnScreens,
  ...consumptionTaxScreens,
  ...filingScreens,
  ...settingsScreens,
  ...syncScreens,
  ...authScreens,
};
