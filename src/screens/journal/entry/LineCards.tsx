import {type LineForm, nextLine, typedTotal, withAccount} from '@choba/core/books/entryForm/form';
import {formatYen} from '@choba/core/money';
import {MAX_LINES, type Side} from '@choba/core/records/entry';
import type {FieldErrors} from '@choba/core/refusal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AccountSelect} from '../../../components/books/AccountPicker';
import {TaxTreatmentField} from '../../../components/books/TaxTreatmentField';
import {useLineWords} from '../../../components/books/useLineWords';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {IconButton} from '../../../components/IconButton';
import {Pill} from '../../../components/Pill';
import {Stats} from '../../../components/Stats';
import {useChart} from '../../../store/hooks';

type Props = {lines: readonly LineForm[]; problems: FieldErrors; onChange(lines: LineForm[]): void};

const SIDES = ['debit', 'credit'] as const;

/** An entry line by line: a card for each side, and the difference between them as it stands. */
export function LineCards(props: Props): ReactElement {
  const {t} = useTranslation('journal');
  const words = useLineWords();
  const {lines} = props;
  const gapYen = Math.abs(typedTotal(lines, 'debit') - typedTotal(lines, 'credit'));
  const totals = SIDES.map(side => ({
    label: t('sideTotal', {side: words.side(side)}),
    value: formatYen(typedTotal(lines, side)),
  }));
  return (
    <>
      {SIDES.map(side => (
        <SideCard key={side} side={side} {...props} />
      ))}
      <Card>
        <Stats
          stats={[
            ...totals,
            {label: t('difference'), value: formatYen(gapYen), tone: gapYen ? 'bad' : 'good'},
          ]}
        />
      </Card>
    </>
  );
}

function SideCard({side, lines, problems, onChange}: Props & {side: Side}) {
  const {t} = useTranslation('journal');
  const chart = useChart();
  const own = lines.flatMap((line, index) => (line.side === side ? {line, index} : []));
  const put = (index: number, line: LineForm) =>
    onChange(lines.map((old, n) => (n === index ? line : old)));
  const adder = lines.length < MAX_LINES && (
    <Pill
      icon="plus"
      label={t('addLine')}
      onPress={() => onChange([...lines, nextLine(lines, side)])}
    />
  );
  return (
    <Card title={useLineWords().side(side)} corner={adder}>
      {own.map(({line, index}, place) => (
        <View key={index}>
          <View style={styles.line}>
            <View style={styles.account}>
              <AccountSelect
                use="any"
                label={t('lineAccount', {n: place + 1})}
                labelInside
                value={line.accountId}
                error={problems[`lines.${index}.accountId`]}
                onChange={id => put(index, withAccount(line, id, chart))}
              />
            </View>
            <View style={styles.amount}>
              <AmountField
                label={t('lineAmount', {n: place + 1})}
                labelInside
                placeholder={t('amount')}
                value={line.amountYen}
                error={problems[`lines.${index}.amountYen`]}
                onChange={amountYen => put(index, {...line, amountYen})}
                end={
                  own.length > 1 ? (
                    <IconButton
                      icon="close"
                      tone="muted"
                      label={t('removeLine', {n: place + 1})}
                      onPress={() => onChange(lines.filter((_, n) => n !== index))}
                    />
                  ) : undefined
                }
              />
            </View>
          </View>
          <TaxTreatmentField value={line} onChange={changed => put(index, changed)} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  account: {flexGrow: 1, flexBasis: 150},
  amount: {flexGrow: 1, flexBasis: 165},
});
