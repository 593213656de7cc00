import {withFileAnswer} from '@choba/core/imports/fileBatch';
import {layoutChoicesSchema, type StatementQuestion} from '@choba/core/imports/statementFile';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useOnline} from '../../../store/hooks';
import {Step} from './Step';
import type {Batch, FileImport, ImportFile} from './useFileImport';

type Props = {flow: FileImport; batch: Batch; asked: ImportFile; question: StatementQuestion};

export function QuestionStep({flow, batch, asked, question}: Props): ReactElement {
  const {t} = useTranslation('accounts');
  const say = useText();
  const online = useOnline();
  return (
    <Step flow={flow}>
      <Card icon="file-question-outline" title={asked.file.name}>
        <Txt kind="input">{say(question.wording)}</Txt>
        <Rows>
          {question.options.map(({label, answer}) => (
            <Row
              key={label.en}
              strong
              title={say(label)}
              disabled={!online}
              onPress={() => flow.read.run(withFileAnswer(batch, asked, answer))}
            />
          ))}
        </Rows>
        {question.about in layoutChoicesSchema.shape && (
          <Txt kind="caption" tone="muted">
            {t('willRemember')}
          </Txt>
        )}
      </Card>
    </Step>
  );
}
