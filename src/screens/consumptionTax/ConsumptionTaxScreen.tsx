import {YEAR_LOCKED} from '@choba/core/records/profile';
import {nextOpenPage, pageAt, pagesOf} from '@choba/core/tax/consumption/questions/pages';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {OfflineBanner} from '../../components/Offline';
import {useText} from '../../i18n/useText';
import type {ScreenProps} from '../../navigation/routes';
import {selectConsumptionTax} from '../../store/consumptionTax';
import {useAppSelector, useProfile} from '../../store/hooks';
import {Overview} from './overview/Overview';
import {PayableBar} from './PayableBar';
import {QuestionPage} from './questions/QuestionPage';

/** A page of questions or, after them, the result. Someone not yet asked starts with the questions. */
export function ConsumptionTaxScreen({
  navigation,
  route,
}: ScreenProps<'ConsumptionTax'>): ReactElement {
  const say = useText();
  const {locked} = useProfile();
  const tax = useAppSelector(selectConsumptionTax);
  const pages = pagesOf(tax.steps);
  const linked = pageAt(pages, route.params?.step);
  const [shown, setShown] = useState(
    linked?.id ?? (tax.liability.status === 'unknown' ? 'liability' : undefined),
  );
  const page = pageAt(pages, shown);
  const next = nextOpenPage(pages, page);

  // Opened to put something right, it returns there. Otherwise it ends on the result.
  const moveOn = () => (route.params?.step && !next ? navigation.goBack() : setShown(next?.id));

  return (
    <View style={styles.page}>
      <PayableBar tax={tax} />
      <OfflineBanner />
      {locked && <Notice banner icon="lock-outline" message={say(YEAR_LOCKED)} />}
      {page ? (
        <QuestionPage key={page.id} tax={tax} page={page} isLast={!next} onDone={moveOn} />
      ) : (
        <Overview tax={tax} pages={pages} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
