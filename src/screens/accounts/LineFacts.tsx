import type {SourceFacts} from '@choba/core/api/imports';
import {longDate} from '@choba/core/dateWords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../components/Amount';
import {Row} from '../../components/Row';
import {useText} from '../../i18n/useText';

type Props = {
  line: SourceFacts;
  accountName?: string;
  /** A journal's entry has a total but no direction. */
  fromJournal?: boolean;
};

/** One line of a statement, as its source gave it. */
export function LineFacts({line, accountName, fromJournal}: Props): ReactElement {
  const {t} = useTranslation('accounts');
  const say = useText();
  return (
    <Row
      strong
      title={line.description || t('noDescription')}
      subtitle={[say(longDate(line.date)), accountName].filter(Boolean).join(' · ')}
      end={<Amount yen={line.amountYen} signed={!fromJournal} />}
    />
  );
}
