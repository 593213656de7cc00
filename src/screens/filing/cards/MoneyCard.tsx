import type {IsoDate} from '@choba/core/dates';
import {longDate} from '@choba/core/dateWords';
import {yearId} from '@choba/core/records/profile';
import type {Submission} from '@choba/core/records/submission';
import {PAYMENT_METHOD_NAMES, type PaymentMethod} from '@choba/core/return/inputs/filer';
import {accountName, paymentOf} from '@choba/core/submission/payment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {SiteLink} from '../../../components/SiteLink';
import {Stats} from '../../../components/Stats';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useRecord} from '../../../store/hooks';
import {useBalanceStat} from '../useBalanceStat';

type Props = {filed: Submission; deadline: IsoDate};

/** What to pay, how and by when, or where the refund goes. */
export function MoneyCard({isCorrection, ...props}: Props & {isCorrection: boolean}): ReactElement {
  const {t} = useTranslation('filing');
  const {balanceYen} = props.filed;
  return (
    <Card title={t(balanceYen < 0 ? 'refundTitle' : 'payTitle')} icon="cash-multiple">
      {balanceYen < 0 && <Refund {...props} />}
      {balanceYen > 0 && <Payment {...props} />}
      {balanceYen === 0 && <Txt>{t('nothingToPay')}</Txt>}
      {isCorrection && <Notice message={t('afterCorrection')} />}
    </Card>
  );
}

function Refund({filed: {balanceYen, refundAccount, way}}: Props) {
  const {t} = useTranslation('filing');
  const say = useText();
  return (
    <>
      <Stats kind="counter" stats={[useBalanceStat()(balanceYen)]} />
      {refundAccount && (
        <Row
          strong
          icon="bank-outline"
          title={say(accountName(refundAccount))}
          subtitle={t(way === 'paper' ? 'refundWhenOnPaper' : 'refundWhen')}
        />
      )}
    </>
  );
}

function Payment({filed: {taxYear, balanceYen, filedOn}, deadline}: Props) {
  const {t} = useTranslation('filing');
  const say = useText();
  const chosen = useRecord('returns', yearId(taxYear))?.paymentMethod ?? null;
  const {dueOn, late, methods} = paymentOf(balanceYen, filedOn ?? deadline, deadline);
  const own = methods.find(method => method === chosen);
  const stats = [useBalanceStat()(balanceYen), {label: t('payBy'), value: say(longDate(dueOn))}];
  const rowFor = (method: PaymentMethod) => (
    <Row
      key={method}
      strong
      title={say(PAYMENT_METHOD_NAMES[method])}
      subtitle={t(`pay_${method}`)}
    />
  );
  return (
    <>
      <Stats kind="headline" stats={stats} />
      <Notice tone="caution" message={t(late ? 'payLate' : 'noBill')} />
      <Rows>
        {own && rowFor(own)}
        <Fold title={t(own ? 'otherWaysToPay' : 'howToPay')} wanted={!own}>
          <Rows>{methods.filter(method => method !== own).map(rowFor)}</Rows>
        </Fold>
      </Rows>
      <SiteLink to="paying" />
    </>
  );
}
