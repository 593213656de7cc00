import {NEW_RECORD} from '@choba/core/api/sync';
import {overlapNotes} from '@choba/core/deductions/counted';
import {earlierItems} from '@choba/core/deductions/earlierRecords';
import {itemOfDraft} from '@choba/core/deductions/itemDraft';
import {KIND_NAMES} from '@choba/core/deductions/itemNames';
import {deductionItemSchema, ITEM_KINDS} from '@choba/core/records/deductionItem';
import {check} from '@choba/core/validation';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {CheckField} from '../../../components/form/CheckField';
import {SelectField} from '../../../components/form/SelectField';
import {Notice} from '../../../components/Notice';
import {useText} from '../../../i18n/useText';
import {useProfile, useYearRecords} from '../../../store/hooks';
import {KindFields} from './KindFields';
import type {ItemProps} from './useItemDraft';

export function ItemCard({draft, children}: ItemProps & {children?: ReactNode}): ReactElement {
  const {t} = useTranslation('deductions');
  const say = useText();
  const kinds = ITEM_KINDS.map(value => ({value, label: say(KIND_NAMES[value])}));
  return (
    <Card>
      <SelectField {...draft.field('kind')} label={t('kind')} options={kinds} />
      <KindFields draft={draft} />
      <Overlap draft={draft} />
      {children}
    </Card>
  );
}

/** Says so if another paper seems to include this payment, and lets the user overrule that. */
function Overlap({draft}: ItemProps) {
  const {t} = useTranslation('deductions');
  const say = useText();
  const {taxYear, fullName} = useProfile();
  const slips = useYearRecords('slips');
  const {id, version, kind, countSeparately} = draft.values;
  const others = useYearRecords('deductionItems').filter(
    item => item.kind === kind && item.id !== id,
  );
  const typed = check(deductionItemSchema, {...itemOfDraft(draft.values), id, taxYear});
  const note = typed.ok && overlapNotes([...others, typed.value], slips, fullName).get(id);
  const isRepeat =
    typed.ok &&
    !note &&
    version === NEW_RECORD &&
    earlierItems([typed.value], others, fullName)[0]?.standing === 'alreadyThere';
  return (
    <>
      {isRepeat && <Notice tone="caution" message={t('twinItem')} />}
      {note && <Notice message={say(note)} />}
      {(note || countSeparately) && (
        <CheckField
          {...draft.field('countSeparately')}
          label={t('countSeparately')}
          help={t('countSeparatelyHelp')}
        />
      )}
    </>
  );
}
