import {followFinder, MODE_NAMES, recommendMode} from '@choba/core/modes';
import {begunTaxYears} from '@choba/core/taxYears';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Segmented, YesNo} from '../../components/form/Segmented';
import {TextField} from '../../components/form/TextField';
import type {Draft} from '../../components/form/useDraft';
import {ModeField, ReturnTypeField} from '../../components/ModeFields';
import {Notice} from '../../components/Notice';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import {useToday} from '../../store/hooks';
import {chosenReturnType, type FinderValues} from './useModeFinder';

type Props = {draft: Draft<FinderValues>; asksYear?: boolean};

export function FinderCards({draft, asksYear}: Props): ReactElement {
  const {t} = useTranslation('onboarding');
  const say = useText();
  const year = draft.values.taxYear;
  const years = begunTaxYears(useToday()).map(value => ({
    value: value as number,
    label: String(value),
  }));
  return (
    <>
      <Card title={t('aboutYou')}>
        {asksYear && (
          <Segmented
            {...draft.field('taxYear')}
            label={t('taxYear')}
            help={t('yearHelp', {year})}
            options={years}
          />
        )}
        <TextField
          {...draft.field('fullName')}
          label={t('fullName')}
          help={t('nameHelp')}
          icon="account-outline"
          autoComplete="name"
        />
      </Card>
      <Card title={t('yourIncome', {year})}>
        {followFinder(draft.values.answers).asked.map(({id, ask, help}) => (
          <YesNo
            key={id}
            {...draft.field(`answers.${id}`)}
            label={say(ask)}
            help={say(help)}
            onChange={answer => {
              draft.set(`answers.${id}`, answer);
              draft.set('mode', null);
              draft.set('returnType', null);
            }}
          />
        ))}
      </Card>
      <Recommendation draft={draft} />
    </>
  );
}

function Recommendation({draft}: Props) {
  const {t} = useTranslation('onboarding');
  const say = useText();
  const recommended = recommendMode(draft.values.answers);
  if (!recommended) {
    return null;
  }
  const mode = draft.values.mode ?? recommended.mode;
  const returnType = chosenReturnType(draft.values);
  return (
    <Card title={t('recommendation', {mode: say(MODE_NAMES[recommended.mode])})}>
      <Txt>{say(recommended.reason)}</Txt>
      <ModeField {...draft.field('mode')} value={mode} recommended={recommended.mode} />
      {mode === 'business' && (
        <>
          <ReturnTypeField {...draft.field('returnType')} value={returnType} />
          {returnType === 'blue' && draft.values.answers.blueApprovalFiled === false && (
            <Notice tone="caution" message={t('blueNeedsApproval')} />
          )}
        </>
      )}
    </Card>
  );
}
