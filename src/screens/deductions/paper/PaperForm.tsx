import {firstKindOf, ITEM_TOPICS, type ItemTopic, PAPER_KINDS} from '@choba/core/deductions/topics';
import type {PaperReading} from '@choba/core/documents/paperReading';
import {paperReadingOf, type StoredDocument} from '@choba/core/records/document';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormScreen} from '../../../components/form/FormScreen';
import {Notice} from '../../../components/Notice';
import {BesidePaper} from '../../../components/scans/BesidePaper';
import {Txt} from '../../../components/Txt';
import type {Action} from '../../../hooks/useAction';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {ItemCard} from '../item/ItemCard';
import {useItemDraft} from '../item/useItemDraft';
import {SlipCards} from '../slip/SlipCards';
import {useSlipDraft} from '../slip/useSlipDraft';
import {UnsureContext} from '../Unsure';
import {GoodsCard} from './GoodsCard';

type Props = {document: StoredDocument; discarding: Action<[]>};
type Read = Props & {reading: PaperReading | null};

/** The slip or item form under the paper's picture, filled with whatever had been read on opening. */
export function PaperForm(props: Props): ReactElement {
  const [reading] = useState(paperReadingOf(props.document));
  const topic = ITEM_TOPICS.find(each => PAPER_KINDS[each] === props.document.kind);
  return topic ? (
    <ItemPaper {...props} reading={reading} topic={topic} />
  ) : (
    <SlipPaper {...props} reading={reading} />
  );
}

const from = ({id}: StoredDocument) => ({documentId: id, source: 'upload'}) as const;

function SlipPaper(paper: Read) {
  const draft = useSlipDraft({...from(paper.document), ...paper.reading?.slips[0]});
  return (
    <Frame {...paper} draft={draft}>
      <SlipCards draft={draft} />
    </Frame>
  );
}

function ItemPaper({topic, ...paper}: Read & {topic: ItemTopic}) {
  const {document, reading} = paper;
  const read = reading?.items[0] ?? reading?.unfinished;
  const start = {...from(document), kind: firstKindOf(topic), ...read};
  const draft = useItemDraft(start, useAppNavigation().goBack);
  return (
    <Frame {...paper} draft={draft}>
      {reading?.goods[0] && <GoodsCard goods={reading.goods} draft={draft} />}
      <ItemCard draft={draft} />
    </Frame>
  );
}

type FrameProps = Read & {draft: Action<[]> & {changed: boolean}; children: ReactNode};

function Frame({document, reading, discarding, draft, children}: FrameProps) {
  const {t} = useTranslation('deductions');
  const say = useText();
  const notes = document.failure ? [document.failure] : (reading?.notes ?? []);
  return (
    <FormScreen draft={draft} also={discarding}>
      <Card>
        <BesidePaper documentId={document.id}>
          <Txt>{t(reading ? 'compareWithPaper' : 'typeFromPaper')}</Txt>
        </BesidePaper>
        {notes.map(note => (
          <Notice key={note.en} tone="caution" message={say(note)} />
        ))}
      </Card>
      <UnsureContext value={reading?.unsure ?? []}>{children}</UnsureContext>
      <Button look="clear" danger title={t('discardPaper')} onPress={discarding.run} />
    </FormScreen>
  );
}
