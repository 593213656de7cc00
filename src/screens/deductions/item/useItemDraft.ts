import {
  dateFieldOf,
  draftOfItem,
  type ItemDraft,
  itemOfDraft,
} from '@choba/core/deductions/itemDraft';
import {PAPER_KINDS, topicOf} from '@choba/core/deductions/topics';
import {deductionItemSchema} from '@choba/core/records/deductionItem';
import {parse} from '@choba/core/validation';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {useYearForDate} from '../../../hooks/useOpenYear';
import type {Local} from '../../../store/replica/view';
import {newRecord} from '../../../store/workspace';
import {type Attached, useRecordActions} from '../useRecordActions';

export type ItemValues = ItemDraft & Attached & {id: string; version: number};
export type ItemProps = {draft: Draft<ItemValues>};

export function useItemDraft(
  start: Partial<Local<'deductionItems'>>,
  onSaved: (values: ItemValues) => void,
): Draft<ItemValues> {
  const {save} = useRecordActions();
  const yearForDate = useYearForDate();
  const initial = {...newRecord(), ...draftOfItem(start), attachment: start.documentId ?? null};

  return useDraft<ItemValues>(initial, async values => {
    const {id, version, kind, attachment} = values;
    const typed = itemOfDraft(values);
    const date = typed[dateFieldOf(kind)];
    const taxYear = (!date && start.taxYear) || (await yearForDate(date, dateFieldOf(kind)));
    const item = parse(deductionItemSchema, {...typed, id, taxYear});
    await save({...item, version}, {attachment, kind: PAPER_KINDS[topicOf(kind)]});
    onSaved(values);
  });
}
