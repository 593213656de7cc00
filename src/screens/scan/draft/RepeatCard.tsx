import type {Repeat} from '@choba/core/documents/repeats';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryRow} from '../../../components/books/EntryRow';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Touchable} from '../../../components/Touchable';
import {useGoTo} from '../../../navigation/useGoTo';
import type {Local} from '../../../store/replica/view';

type Props = {repeat: Repeat<Local<'entries'>>; onAttach(): void; onDiscard(): void};

/** Says that the user has this receipt already, and offers the way not to count it twice. */
export function RepeatCard({repeat, onAttach, onDiscard}: Props): ReactElement {
  const {t} = useTranslation('scan');
  const goTo = useGoTo();
  const entry = 'entry' in repeat ? repeat.entry : null;
  const lacksReceipt = entry?.documentId === null;
  return (
    <Card>
      <Notice
        tone="caution"
        icon="content-duplicate"
        message={t(lacksReceipt ? 'samePayment' : entry ? 'alreadyBooked' : 'alreadyWaiting')}
      />
      {entry && (
        <Touchable onPress={() => goTo({at: 'entry', id: entry.id})}>
          <EntryRow entry={entry} dated />
        </Touchable>
      )}
      {lacksReceipt ? (
        <Button look="outline" icon="paperclip" title={t('attachToIt')} onPress={onAttach} />
      ) : (
        <Button look="outline" danger title={t('discardCopy')} onPress={onDiscard} />
      )}
    </Card>
  );
}
