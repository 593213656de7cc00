import type {TaxFiling} from '@choba/core/submission/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/Offline';
import {useText} from '../../i18n/useText';
import {AfterwardsCard} from './cards/AfterwardsCard';
import {AttemptCard} from './cards/AttemptCard';
import {CopiesCard} from './cards/CopiesCard';
import {EarlierAttempts} from './cards/EarlierAttempts';
import {LockCard} from './cards/LockCard';
import {MoneyCard} from './cards/MoneyCard';
import {useBalanceStat} from './useBalanceStat';

type Props = {filing: TaxFiling; allFiled: boolean; onCorrect?(): void};

/** The Filing screen's cards for a tax that is on its way, or filed. */
export function Sent({filing, allFiled, onCorrect}: Props): ReactElement {
  const {t} = useTranslation('filing');
  const say = useText();
  const {attempts, filed, underWay, outdated, deadline} = filing;
  const [latest, ...earlier] = attempts;
  const {label, value} = useBalanceStat()(filing.balanceYen);
  return (
    <>
      <OfflineNotice />
      {outdated && !underWay && <Notice tone="caution" message={t('outdated', {label, value})} />}
      {latest && <AttemptCard submission={latest} />}
      {filed && !underWay && (
        <>
          {latest !== filed && <Notice message={t('earlierStands')} />}
          {filed.papersToPost && (
            <Notice tone="caution" icon="email-outline" message={say(filed.papersToPost)} />
          )}
          <MoneyCard
            {...{filed, deadline}}
            isCorrection={attempts.some(each => each.filedOn && each !== filed)}
          />
          {filing.tax === 'incomeTax' && <AfterwardsCard />}
          <CopiesCard submission={filed} />
          <LockCard {...{filing, allFiled, onCorrect}} />
        </>
      )}
      <EarlierAttempts attempts={earlier} />
    </>
  );
}
