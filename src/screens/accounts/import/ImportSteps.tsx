import {isImported, unknownAccountsOf} from '@choba/core/imports/fileBatch';
import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {Failure} from '../../../components/Failure';
import {Loading} from '../../../components/Loading';
import {ProgressBar} from '../../../components/ProgressBar';
import {Screen} from '../../../components/Screen';
import type {Action} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../navigation/routes';
import {useOnline} from '../../../store/hooks';
import {PreviewStep} from './PreviewStep';
import {QuestionStep} from './QuestionStep';
import {ResultStep} from './ResultStep';
import {Step} from './Step';
import {UnknownAccountsStep} from './UnknownAccountsStep';
import type {FileImport} from './useFileImport';

type Props = {
  flow: FileImport;
  /** Leads to `flow.pick`. */
  start: Action<[]>;
  /** What shows before any file is picked. */
  children: ReactNode;
};

/** Pick files, settle what they leave open, preview, import. */
export function ImportSteps({flow, start, children}: Props): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const online = useOnline();
  const {batch, read, submit, progress} = flow;

  usePreventRemove(batch !== null && !isImported(batch) && !submit.busy, async ({data}) => {
    const question = {
      title: t('leaveImportTitle'),
      message: t('leaveImportMessage'),
      yes: t('leave'),
      no: t('stay'),
    };
    if (await confirm(question)) {
      navigation.dispatch(data.action);
    }
  });

  // This step stays up while the files are read again, so that a failure loses none of its choices.
  if (batch && unknownAccountsOf(batch).length > 0) {
    return <UnknownAccountsStep flow={flow} batch={batch} />;
  }
  if (read.busy || submit.busy) {
    const message = t(read.busy ? 'reading' : 'importing');
    return (
      <Screen>
        <Card>
          <Loading message={message} />
          {progress.total > 1 && (
            <ProgressBar label={message} share={progress.done / progress.total} />
          )}
        </Card>
      </Screen>
    );
  }
  if (!batch) {
    return (
      <Step
        flow={flow}
        main={
          <Button
            icon="file-import-outline"
            title={t('chooseFiles')}
            disabled={!online}
            onPress={start.run}
          />
        }>
        {children}
        {Object.keys(start.failure?.fields ?? {}).length === 0 && <Failure of={start} />}
      </Step>
    );
  }
  if (isImported(batch)) {
    return <ResultStep batch={batch} onMore={flow.reset} />;
  }
  const asked = batch.files.find(({preview}) => preview?.kind === 'question');
  return asked?.preview?.kind === 'question' ? (
    <QuestionStep flow={flow} batch={batch} asked={asked} question={asked.preview.question} />
  ) : (
    <PreviewStep flow={flow} batch={batch} />
  );
}
