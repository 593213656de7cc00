import {longDate} from '@choba/core/dateWords';
import {TAX_NAMES} from '@choba/core/filing/printouts';
import {isBlocking} from '@choba/core/finding';
import {taxOfficeOf} from '@choba/core/return/taxOffices';
import type {TaxFiling} from '@choba/core/submission/status';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {Screen} from '../../components/Screen';
import {Stats} from '../../components/Stats';
import {Txt} from '../../components/Txt';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {useGoTo} from '../../navigation/useGoTo';
import {useProfile} from '../../store/hooks';
import {AttemptCard} from './cards/AttemptCard';
import {EarlierAttempts} from './cards/EarlierAttempts';
import {LockCard} from './cards/LockCard';
import {Precheck} from './cards/Precheck';
import {StatusBadge} from './StatusBadge';
import {SubmitBar} from './SubmitBar';
import {useBalanceStat} from './useBalanceStat';

type Props = {filing: TaxFiling; top: ReactNode; onStopCorrecting(): void};

/** The Filing screen for a tax that is still to be sent: for the first time, again, or corrected. */
export function ToFile({filing, top, onStopCorrecting}: Props): ReactElement {
  const {t} = useTranslation('filing');
  const navigation = useAppNavigation();
  const goTo = useGoTo();
  const {locked} = useProfile();
  const {tax, way, attempts, filed, findings} = filing;
  const failed = attempts[0] === filed ? undefined : attempts[0];
  const onPaper = way === 'paper';
  const fileOwnWay = () =>
    navigation.navigate('OwnWay', {tax, replaces: filed?.id ?? null, way: onPaper ? way : 'file'});
  const footer = onPaper ? (
    <Button title={t('onPaper')} onPress={fileOwnWay} />
  ) : (
    <SubmitBar filing={filing} />
  );
  return (
    <Screen top={top} footer={footer} refresh={usePullToSync()}>
      {failed && <AttemptCard submission={failed} />}
      {failed?.state === 'rejected' && (
        <Card>
          <Row
            icon="account-edit-outline"
            title={t('checkDetails')}
            subtitle={t('checkDetailsHelp')}
            onPress={() => goTo({at: 'wizard', step: 'details'})}
          />
        </Card>
      )}
      <Summary filing={filing} />
      {filed && !filing.outdated && <Notice message={t('correctFirst')} />}
      <Precheck findings={findings} />
      {locked && <LockCard filing={filing} />}
      {!onPaper && !findings.some(isBlocking) && (
        <Card title={t('haveReady')} icon="bag-personal-outline">
          <Rows>
            <Row icon="card-account-details-outline" title={t('card')} />
            <Row
              icon="form-textbox-password"
              title={t('cardPassword')}
              subtitle={t('cardPasswordHelp')}
            />
          </Rows>
          <Txt kind="caption" tone="muted">
            {t('previewFirst')}
          </Txt>
        </Card>
      )}
      {!onPaper && (
        <Card>
          <Row
            icon="swap-horizontal"
            title={t('otherWay')}
            subtitle={t('otherWayHelp')}
            onPress={fileOwnWay}
          />
        </Card>
      )}
      <EarlierAttempts attempts={attempts.filter(each => each !== failed)} />
      {filed && <Button look="clear" title={t('stopCorrecting')} onPress={onStopCorrecting} />}
    </Screen>
  );
}

function Summary({filing: {tax, status, balanceYen, deadline, filed}}: {filing: TaxFiling}) {
  const {t} = useTranslation('filing');
  const say = useText();
  const {taxYear, taxOffice} = useProfile();
  const office = taxOfficeOf(taxOffice);
  const balance = useBalanceStat()(balanceYen);
  const label = status === 'draft' ? t('estimated', {label: balance.label}) : balance.label;
  return (
    <Card
      title={t(filed ? 'correctedTaxOfYear' : 'taxOfYear', {
        year: taxYear,
        tax: say(TAX_NAMES[tax]),
      })}
      icon="file-document-outline"
      corner={!filed && <StatusBadge status={status} />}>
      <Stats kind="counter" stats={[{...balance, label}]} />
      <Stats
        kind="strong"
        stats={[
          {label: t('deadline'), value: say(longDate(deadline))},
          ...(office ? [{label: t('office'), value: `${office.name}税務署`}] : []),
        ]}
      />
    </Card>
  );
}
