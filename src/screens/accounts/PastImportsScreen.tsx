import type {UndoResult} from '@choba/core/api/imports';
import {dateAndTime} from '@choba/core/dateWords';
import {sortBy} from '@choba/core/lists';
import type {StatementImport} from '@choba/core/records/statementImport';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardList} from '../../components/CardList';
import {useConfirm} from '../../components/Confirm';
import {EmptyState} from '../../components/EmptyState';
import {Failure} from '../../components/Failure';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/Offline';
import {Txt} from '../../components/Txt';
import {useAction} from '../../hooks/useAction';
import {useSyncedCall} from '../../hooks/useSyncedCall';
import {useText} from '../../i18n/useText';
import type {ScreenProps} from '../../navigation/routes';
import {useOnline, useRecords} from '../../store/hooks';
import {TYPE_ICONS} from './typeIcons';
import {useSourceWords} from './useSourceWords';
import {useTallyWords} from './useTallyWords';

export function PastImportsScreen({navigation}: ScreenProps<'PastImports'>): ReactElement {
  const {t} = useTranslation('accounts');
  const online = useOnline();
  const confirm = useConfirm();
  const synced = useSyncedCall();
  const files = sortBy(useRecords('imports'), file => file.importedAt).reverse();
  const [latest, setLatest] = useState<{id: string; result?: UndoResult}>();
  const undo = useAction(async (id: string) => {
    setLatest({id});
    const result = await synced(api =>
      api.request<UndoResult>({method: 'delete', url: `/imports/${id}`}),
    );
    setLatest({id, result});
  });

  async function askToUndo({id, fileName}: StatementImport): Promise<void> {
    const question = {
      title: t('undoTitle'),
      message: t('undoMessage', {name: fileName}),
      yes: t('undoImport'),
      danger: true,
    };
    if (await confirm(question)) {
      await undo.run(id);
    }
  }

  const result = latest?.result;
  const footer = (!online || undo.failure || result) && (
    <>
      {online ? <Failure of={undo} /> : <OfflineNotice />}
      {result && (
        <Notice tone="good" message={t(result.kept > 0 ? 'undoneInPart' : 'undone', result)} />
      )}
    </>
  );
  const empty = files.length === 0 && (
    <EmptyState icon="history" title={t('noImports')} message={t('noImportsHelp')}>
      <Button title={t('importFiles')} onPress={() => navigation.replace('StatementImport')} />
    </EmptyState>
  );
  return (
    <CardList
      needsServer
      keyOf={({id}) => id}
      footer={footer}
      items={files}

      renderCard={file => (
        <PastImport
          file={file}
          busy={undo.busy && latest?.id === file.id}
          disabled={!online || (undo.busy && latest?.id !== file.id)}
          onUndo={() => askToUndo(file)}
        />
      )}>
      {empty}
    </CardList>
  );
}

type Props = {file: StatementImport; busy: boolean; disabled: boolean; onUndo(): void};

function PastImport({file, onUndo, ...state}: Props) {
  const {t} = useTranslation('accounts');
  const say = useText();
  const words = useSourceWords();
  const tallyWords = useTallyWords();
  return (
    <Card
      icon={TYPE_ICONS[file.type]}
      title={file.fileName}
      corner={<Button look="clear" danger title={t('undoImport')} onPress={onUndo} {...state} />}>
      <Txt>{`${words.accountName(file.accountId)}\n${words.period(file)}`}</Txt>
      <Txt kind="caption" tone="muted">
        {`${t('importedAt', {time: say(dateAndTime(file.importedAt))})} · ${tallyWords(file.tally)}`}
      </Txt>
    </Card>
  );
}
