import {yearIn} from '@choba/core/books/books';
import type {ChecklistStep} from '@choba/core/books/closing/checklist';
import {asHomeRent} from '@choba/core/books/closing/homeRent';
import {paidOn, type ShareRow, shareRows, takesShare} from '@choba/core/books/closing/stepRows';
import {refuseField} from '@choba/core/refusal';
import {CHOOSE} from '@choba/core/validation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {NumberField} from '../../../components/form/AmountField';
import {YesNo} from '../../../components/form/Segmented';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {selectBooks} from '../../../store/books';
import {useAppSelector, useProfile, useWorkspace, useYearRecords} from '../../../store/hooks';
import {selectYearEnd} from '../../../store/yearEnd';
import {AddAccount} from './AddAccount';
import {StepForm} from './StepFrames';
import {type StepRules, useStepDraft} from './useStepDraft';

const RULES: StepRules<{businessShares: ShareRow[]; homeLease: boolean | null}> = {
  step: 'homeOffice',
  answersOf: ({businessShares}) => ({
    businessShares: businessShares.map(row => ({...row, percent: row.percent ?? 100})),
  }),
};

export function HomeOfficeStep({item}: {item: ChecklistStep}): ReactElement {
  const {t} = useTranslation('books');
  const say = useText();
  const books = useAppSelector(selectBooks);
  const record = useAppSelector(selectYearEnd);
  const {chart} = books;
  const year = yearIn(books, record.taxYear);
  const workspace = useWorkspace();
  const entries = useYearRecords('entries');
  const {consumptionTaxLiable} = useProfile();
  const rentToMark = (shares: ShareRow[]) =>
    consumptionTaxLiable ? asHomeRent(entries, shares, chart) : [];
  const initial = {businessShares: shareRows(record, year, chart), homeLease: null};
  const draft = useStepDraft(RULES, initial, async ({businessShares, homeLease}) => {
    const marked = rentToMark(businessShares);
    if (marked.length > 0 && homeLease === null) {
      throw refuseField('homeLease', CHOOSE);
    }
    if (homeLease) {
      await workspace.apply(marked.map(entry => ({save: 'entries', record: entry})));
    }
  });
  const rows = draft.values.businessShares;
  const taxedRents = rentToMark(rows).length;
  const expenseOn = (id: string) =>
    draft.preview.trialBalance.find(({accountId}) => accountId === id)?.closingYen ?? 0;
  return (
    <StepForm item={item} draft={draft}>
      <Card title={t('shares')} icon="home-outline">
        <Txt kind="caption" tone="muted">
          {t('sharesHelp')}
        </Txt>
        {rows.map(({accountId}, n) => (
          <NumberField
            key={accountId}
            label={say(chart.get(accountId).name)}
            icon="percent-outline"
            placeholder="100"
            help={t('shareEffect', {
              paid: paidOn(accountId, year, chart),
              expense: expenseOn(accountId),
            })}
            {...draft.field(`businessShares.${n}.percent`)}
          />
        ))}
        <AddAccount
          title={t('addShare')}
          suits={takesShare}
          listed={rows}
          onAdd={accountId => draft.set('businessShares', [...rows, {accountId, percent: null}])}
        />
      </Card>
      {taxedRents > 0 && (
        <Card>
          <YesNo
            label={t('homeLease')}
            help={t('homeLeaseHelp', {n: taxedRents})}
            {...draft.field('homeLease')}
          />
        </Card>
      )}
    </StepForm>
  );
}
