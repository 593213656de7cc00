import type {Place} from '@choba/core/place';
import {useAppNavigation} from './routes';

const RECORD_FORMS = {
  entry: 'Entry',
  slip: 'Slip',
  deductionItem: 'DeductionItem',
  asset: 'Asset',
} as const;
const GUIDES = {wizard: 'Wizard', yearEnd: 'YearEnd', consumptionTax: 'ConsumptionTax'} as const;
const PAGES = {
  review: 'Review',
  profile: 'Profile',
  myNumbers: 'MyNumbers',
  sync: 'Sync',
  filing: 'Filing',
} as const;

/** Opens the screen for a `Place` that the core named. */
export function useGoTo(): (place: Place) => void {
  const navigation = useAppNavigation();
  return place => {
    switch (place.at) {
      case 'journal':
        return navigation.push('Entries', {filter: place.filter});
      case 'deductions':
        return navigation.popTo('Tabs', {screen: 'Deductions'});
      case 'entry':
      case 'slip':
      case 'deductionItem':
      case 'asset':
        return navigation.push(RECORD_FORMS[place.at], {id: place.id});
      case 'wizard':
      case 'yearEnd':
      case 'consumptionTax':
        return navigation.push(GUIDES[place.at], {step: place.step});
      default:
        return navigation.navigate(PAGES[place.at]);
    }
  };
}
