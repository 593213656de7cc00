import {COUNT_BOXES, SPOUSE_INCOME_BOX} from '@choba/core/deductions/slipBoxes';
import {MAX_DEPENDANTS} from '@choba/core/records/slip';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CheckField} from '../../../components/form/CheckField';
import {Repeated} from '../../../components/form/Repeated';
import {TextField} from '../../../components/form/TextField';
import {AmountBoxes, blankForZero} from './AmountBoxes';
import {Box, Boxes} from './Boxes';
import type {SlipDraft} from './useSlipDraft';

const COUNTS = Object.keys(COUNT_BOXES) as (keyof typeof COUNT_BOXES)[];

export function SpouseBoxes({draft}: {draft: SlipDraft}): ReactElement {
  const {t} = useTranslation('deductions');
  const {spouse, spouseDeductionYen} = draft.values;
  const setListed = (listed: boolean) => {
    draft.set('spouse', listed ? {name: '', kana: '', incomeYen: 0, elderly: false} : null);
    draft.set('spouseDeductionYen', listed ? spouseDeductionYen : 0);
  };
  return (
    <>
      <CheckField label={t('spouseListed')} value={spouse !== null} onChange={setListed} />
      {spouse && (
        <>
          <AmountBoxes draft={draft} names={['spouseDeductionYen']}>
            <Box name={SPOUSE_INCOME_BOX} {...blankForZero(draft.field('spouse.incomeYen'))} />
          </AmountBoxes>
          <TextField {...draft.field('spouse.name')} label={t('spouseName')} />
          <TextField {...draft.field('spouse.kana')} label={t('kana')} />
          <CheckField {...draft.field('spouse.elderly')} label={t('spouseElderly')} />
        </>
      )}
    </>
  );
}

export function DependantBoxes({draft}: {draft: SlipDraft}): ReactElement {
  const {t} = useTranslation('deductions');
  return (
    <>
      <Boxes>
        {COUNTS.map(name => (
          <Box
            key={name}
            people
            name={COUNT_BOXES[name]}
            {...blankForZero(draft.field(`dependantCounts.${name}`))}
          />
        ))}
      </Boxes>
      <AmountBoxes draft={draft} names={['specificRelativeDeductionYen']} />
      <Repeated
        {...draft.field('dependants')}
        label={t('dependant')}
        addLabel={t('addDependant')}
        blank={{name: '', kana: '', under16: false}}
        most={MAX_DEPENDANTS}>
        {n => (
          <>
            <TextField {...draft.field(`dependants.${n}.name`)} label={t('personName')} />
            <TextField {...draft.field(`dependants.${n}.kana`)} label={t('kana')} />
            <CheckField {...draft.field(`dependants.${n}.under16`)} label={t('under16')} />
          </>
        )}
      </Repeated>
    </>
  );
}
