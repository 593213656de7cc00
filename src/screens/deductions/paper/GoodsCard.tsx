import {claimOf, type Goods} from '@choba/core/documents/paperReading';
import {formatYen} from '@choba/core/money';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {CheckField} from '../../../components/form/CheckField';
import type {ItemProps} from '../item/useItemDraft';

/** A drugstore receipt's lines. Ticking them fills in the amount and the medicines. */
export function GoodsCard({goods, draft}: ItemProps & {goods: readonly Goods[]}): ReactElement {
  const {t} = useTranslation('deductions');
  const [lines, setLines] = useState(goods);
  const mark = (at: number, marked: boolean) => {
    const changed = lines.map((line, n) => (n === at ? {...line, marked} : line));
    const {amountYen, medicines} = claimOf(changed.filter(line => line.marked));
    setLines(changed);
    draft.set('amountYen', amountYen || null);
    draft.set('medicines', medicines);
  };
  return (
    <Card title={t('qualifyingGoods')}>
      <View>
        {lines.map(({name, amountYen, marked}, n) => (
          <CheckField
            key={n}
            label={name || t('unnamedGoods')}
            help={formatYen(amountYen)}
            value={marked}
            onChange={ticked => mark(n, ticked)}
          />
        ))}
      </View>
    </Card>
  );
}
