import type {Earnings, MonthlyFigures} from '@choba/core/books/statements/months';
import {monthName} from '@choba/core/dateWords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../components/Amount';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {useText} from '../../i18n/useText';
import {useGoTo} from '../../navigation/useGoTo';
import {inWords, useSeries} from './useSeries';

type Props = {
  months: MonthlyFigures['months'];
  adjustments: Earnings | null;
  onOpen(month: number): void;
};

/** The bars to the yen, in rows that are easier to hit. */
export function MonthRows({months, adjustments, onOpen}: Props): ReactElement {
  const {t} = useTranslation('home');
  const say = useText();
  const goTo = useGoTo();
  const inAndOut = useSeries().filter(({field}) => field !== 'profitYen');
  const figuresOf = (earnings: Earnings) => ({
    subtitle: inWords(inAndOut, earnings).join(' · '),
    end: <Amount yen={earnings.profitYen} tone="link" />,
  });
  return (
    <Rows>
      {months
        .filter(({revenueYen, expensesYen}) => revenueYen !== 0 || expensesYen !== 0)
        .map(({month, ...earnings}) => (
          <Row
            key={month}
            title={say(monthName(month))}
            {...figuresOf(earnings)}
            onPress={() => onOpen(month)}
          />
        ))}
      {adjustments && (
        <Row
          title={t('adjustments')}
          {...figuresOf(adjustments)}
          onPress={() => goTo({at: 'yearEnd'})}
        />
      )}
    </Rows>
  );
}
