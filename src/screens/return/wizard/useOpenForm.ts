import type {Form} from '@choba/core/return/questions/question';
import {useAppNavigation} from '../../../navigation/routes';
import {useGoTo} from '../../../navigation/useGoTo';

const ONE_A_YEAR = {
  healthCheck: 'HealthCheck',
  housingLoan: 'HousingLoan',
  casualty: 'Casualty',
  prepaid: 'PrepaidTax',
  losses: 'Losses',
} as const;

export function useOpenForm(): (form: Form) => void {
  const navigation = useAppNavigation();
  const goTo = useGoTo();
  return form => {
    switch (form.name) {
      case 'slip':
        return navigation.navigate('Slip', {id: form.id});
      case 'item':
        return navigation.navigate('DeductionItem', {
          id: form.id,
          kind: form.kind,
          countSeparately: form.countSeparately,
        });
      case 'allItems':
        return navigation.navigate('DeductionList', {topic: form.topic});
      case 'entry':
        return navigation.navigate('Entry');
      case 'salesEntries':
        return goTo({at: 'journal', filter: {accountKind: 'revenue', status: 'confirmed'}});
      case 'income':
        return navigation.navigate('OtherIncome', {id: form.id, kind: form.kind});
      case 'spouse':
        return navigation.navigate('FamilyMember', {spouse: true});
      case 'relative':
        return navigation.navigate('FamilyMember', {id: form.id});
      default:
        return navigation.navigate(ONE_A_YEAR[form.name]);
    }
  };
}
