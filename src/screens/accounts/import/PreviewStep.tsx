import {periodOf} from '@choba/core/imports/coverage';
import {
  otherHolderOf,
  summariesOf,
  withOptions,
  withoutAnswers,
} from '@choba/core/imports/fileBatch';
import {needsAttention} from '@choba/core/imports/statementFile';
import {sumTallies} from '@choba/core/records/statementImport';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {Notice} from '../../../components/Notice';
import {Txt} from '../../../components/Txt';
import {useOnline} from '../../../store/hooks';
import {TYPE_ICONS} from '../typeIcons';
import {useSourceWords} from '../useSourceWords';
import {FileCard} from './FileCard';
import {Step} from './Step';
import {TallyStats} from './TallyStats';
import type {Batch, FileImport} from './useFileImport';

export function PreviewStep({flow, batch}: {flow: FileImport; batch: Batch}): ReactElement {
  const {t} = useTranslation('accounts');
  const online = useOnline();
  const confirm = useConfirm();
  const {accountName} = useSourceWords();
  const {options, files} = batch;
  const summaries = summariesOf(batch);
  const hasNews = summaries.some(({tally}) => tally.added + tally.changed + tally.setAside > 0);
  const holder = otherHolderOf(batch);
  const heldElsewhere = holder && t('heldElsewhere', {name: accountName(holder)});

  async function submit(): Promise<void> {
    const question = {title: t('importAnywayTitle'), yes: t('import'), danger: true};
    if (!heldElsewhere || (await confirm({...question, message: heldElsewhere}))) {
      await flow.submit.run();
    }
  }

  return (
    <Step
      flow={flow}
      main={<Button title={t('import')} disabled={!online || !hasNews} onPress={submit} />}>
      {holder && heldElsewhere && options.type !== 'journal' && (
        <Notice
          tone="caution"
          message={heldElsewhere}
          action={{
            label: t('useThatAccount'),
            onPress: () =>
              flow.read.run(
                withOptions(batch, {...options, accountId: holder, newAccountName: undefined}),
              ),
          }}
        />
      )}
      <Overview batch={batch} hasNews={hasNews} />
      {summaries.some(summary => summary.remembered) && (
        <Notice
          message={t('remembered')}
          action={{label: t('askAgain'), onPress: () => flow.read.run(withoutAnswers(batch))}}
        />
      )}
      {files.map(file => (
        <FileCard key={file.id} item={file} startOpen={files.length === 1} />
      ))}
    </Step>
  );
}

function Overview({batch, hasNews}: {batch: Batch; hasNews: boolean}) {
  const {t} = useTranslation('accounts');
  const words = useSourceWords();
  const {options, files} = batch;
  const summaries = summariesOf(batch);
  const whole = periodOf(
    summaries.flatMap(({period}) => [{date: period.firstDate}, {date: period.lastDate}]),
  );
  if (!whole) {
    return null;
  }
  const refused = files.length - summaries.length;
  const faulty = files.flatMap(({file, preview}) =>
    preview?.kind === 'summary' && (preview.leftOut.some(needsAttention) || preview.proof?.gapYen)
      ? file.name
      : [],
  );
  const title =
    options.type === 'journal'
      ? t('journal')
      : (options.newAccountName ?? words.accountName(options.accountId ?? null));
  return (
    <Card icon={TYPE_ICONS[options.type]} title={title}>
      {summaries.length > 1 && (
        <Txt kind="caption" tone="muted">
          {`${words.period(whole)}\n${t('sharedLines')}`}
        </Txt>
      )}
      <TallyStats tally={sumTallies(summaries.map(({tally}) => tally))} />
      {files.length > 1 && faulty.length > 0 && (
        <Notice
          tone="caution"
          message={t('filesWithFaults', {list: faulty.join(t('listSeparator'))})}
        />
      )}
      {!hasNews && <Notice tone="good" message={t('allKnown')} />}
      {refused > 0 && <Notice tone="caution" message={t('filesRefused', {n: refused})} />}
    </Card>
  );
}
