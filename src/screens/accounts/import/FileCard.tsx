import type {FileSummary} from '@choba/core/api/imports';
import {needsAttention} from '@choba/core/imports/statementFile';
import {formatYen} from '@choba/core/money';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {type Stat, Stats} from '../../../components/Stats';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {LineFacts} from '../LineFacts';
import {useSourceWords} from '../useSourceWords';
import {JournalNotes} from './JournalNotes';
import {LeftOutSheet} from './LeftOutSheet';
import type {ImportFile} from './useFileImport';

/** One file's preview. Folded, it still shows its totals and whatever needs attention. */
export function FileCard({item, startOpen}: {item: ImportFile; startOpen: boolean}): ReactElement {
  const {t} = useTranslation('accounts');
  const say = useText();
  const [open, setOpen] = useState(startOpen);
  const {file, preview, imported} = item;
  const corner = preview?.kind === 'summary' && (
    <>
      {imported && <Badge tone="good" label={t('known')} />}
      <IconButton
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t('fileDetails')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
    </>
  );
  return (
    <Card icon="file-delimited-outline" title={file.name} corner={corner}>
      {preview?.kind === 'refused' && <Notice tone="bad" message={say(preview.reason)} />}
      {preview?.kind === 'summary' && <Summary summary={preview} open={open} />}
    </Card>
  );
}

function Summary({summary, open}: {summary: FileSummary; open: boolean}) {
  const {t} = useTranslation('accounts');
  const words = useSourceWords();
  const [listing, setListing] = useState(false);
  const {count, inYen, outYen, firstRows, leftOut, leftOutCount, proof, journal} = summary;
  const faults = leftOut.filter(needsAttention).length;
  const headings = leftOut.filter(({reason}) => reason === 'heading').length;
  const totals: Stat[] = journal
    ? [{label: t('total'), value: formatYen(inYen)}]
    : [
        {label: t('moneyIn'), value: formatYen(inYen), tone: 'good'},
        {label: t('moneyOut'), value: formatYen(outYen), tone: 'bad'},
      ];
  return (
    <>
      <Stats stats={[{label: t('transactions'), value: t('number', {n: count})}, ...totals]} />
      <Txt kind="caption" tone="muted" centred>
        {words.period(summary.period)}
      </Txt>
      {faults > 0 && (
        <Notice
          tone="caution"
          message={t('faults', {n: faults})}
          action={{label: t('look'), onPress: () => setListing(true)}}
        />
      )}
      {proof && proof.gapYen > 0 && (
        <Notice
          tone="caution"
          message={t(`${proof.by}Off`, {line: proof.line, yen: formatYen(proof.gapYen)})}
        />
      )}
      {proof?.gapYen === 0 && (
        <Txt kind="caption" tone="good" centred>
          {t(`${proof.by}Proved`)}
        </Txt>
      )}
      {journal && <JournalNotes journal={journal} />}
      {open && (
        <Rows>
          {firstRows.map((row, n) => (
            <LineFacts key={n} line={row} fromJournal={journal !== null} />
          ))}
          {count > firstRows.length && <Row title={t('andMore', {n: count - firstRows.length})} />}
          {leftOutCount > headings && (
            <Row
              icon="playlist-remove"
              title={t('leftOutCount', {n: leftOutCount})}
              onPress={() => setListing(true)}
            />
          )}
        </Rows>
      )}
      <LeftOutSheet
        open={listing}
        lines={leftOut}
        total={leftOutCount}
        onClose={() => setListing(false)}
      />
    </>
  );
}
