import {type ChecklistStep, STEP_TEXTS} from '@choba/core/books/closing/checklist';
import type {YearEndStep} from '@choba/core/records/yearEnd';
import {type ComponentType, type ReactElement, useLayoutEffect} from 'react';
import {useText} from '../../../i18n/useText';
import type {ScreenProps} from '../../../navigation/routes';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector} from '../../../store/hooks';
import {AssetsStep} from './AssetsStep';
import {Checklist} from './Checklist';
import {DetailsStep} from './DetailsStep';
import {FamilyStep} from './FamilyStep';
import {HomeOfficeStep} from './HomeOfficeStep';
import {OpeningStep} from './OpeningStep';
import {StockStep} from './StockStep';
import {UnpaidStep} from './UnpaidStep';

const PAGES: Record<YearEndStep, ComponentType<{item: ChecklistStep}>> = {
  opening: OpeningStep,
  unpaid: UnpaidStep,
  stock: StockStep,
  homeOffice: HomeOfficeStep,
  assets: AssetsStep,
  family: FamilyStep,
  details: DetailsStep,
};

/** One step, or the checklist where none is named or the mode has no such step. */
export function YearEndScreen({navigation, route}: ScreenProps<'YearEnd'>): ReactElement {
  const say = useText();
  const {checklist, taxYear} = useAppSelector(selectClosedYear);
  const item = checklist.find(({step}) => step === route.params?.step);
  const title = item && say(STEP_TEXTS[item.step].title);

  useLayoutEffect(() => {
    if (title) {
      navigation.setOptions({title});
    }
  }, [navigation, title]);

  if (!item) {
    return <Checklist />;
  }
  const Page = PAGES[item.step];
  // A form must not carry one year's answers into another that is opened above it.
  return <Page key={taxYear} item={item} />;
}
