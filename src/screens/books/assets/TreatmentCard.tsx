import {isFromEarlierYear, isStartup} from '@choba/core/books/assets/assetForm';
import {nowAndLater} from '@choba/core/books/treatments';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {AmountField} from '../../../components/form/AmountField';
import {ChoiceList} from '../../../components/form/ChoiceList';
import {Row} from '../../../components/Row';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useProfile} from '../../../store/hooks';
import type {AssetDraft} from './useAssetDraft';

export function TreatmentCard({draft}: {draft: AssetDraft}): ReactElement {
  const {t} = useTranslation('books');
  const {taxYear} = useProfile();
  return (
    <Card title={t('treatment')} icon="scale-balance">
      {isStartup(draft.values) ? (
        <AmountField
          label={t('startupCharge', {year: taxYear})}
          help={t('startupChargeHelp')}
          {...draft.field('chargeYen', 'chosenCharges.0.amountYen')}
        />
      ) : (
        <Choices draft={draft} year={taxYear} />
      )}
    </Card>
  );
}

function Choices({draft, year}: {draft: AssetDraft; year: number}) {
  const {t} = useTranslation('books');
  const say = useText();
  const {choices} = draft;
  if (choices.length === 0) {
    return <Txt tone="muted">{t('treatmentWaits')}</Txt>;
  }
  const options = choices
    .filter(({problem}) => !problem)
    .map(choice => {
      const effect = {year, ...nowAndLater(choice, year)};
      const later = effect.laterYen > 0 ? t('expenseLater', effect) : t('nothingLater');
      return {
        value: choice.treatment,
        label: say(choice.name),
        badge: t('expenseIn', effect),
        hint: `${later}\n${say(choice.note)}`,
      };
    });
  return (
    <>
      {options.length > 0 && (
        <ChoiceList
          label={t('treatment')}
          labelInside
          help={isFromEarlierYear(draft.values, year) ? t('sameWayAsBefore') : undefined}
          options={options}
          {...draft.field('treatment')}
        />
      )}
      {options.length < choices.length && (
        <Fold title={t('closedWays')} wanted={options.length === 0}>
          {choices.map(
            ({treatment, name, problem}) =>
              problem && <Row key={treatment} title={say(name)} subtitle={say(problem)} />,
          )}
        </Fold>
      )}
    </>
  );
}
