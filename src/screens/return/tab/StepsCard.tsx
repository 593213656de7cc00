import {longDate} from '@choba/core/dateWords';
import type {PreparedReturn} from '@choba/core/return/prepare';
import {type Stage, stagesOf} from '@choba/core/return/stages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {SyncBadge} from '../../../components/SyncBadge';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {useGoTo} from '../../../navigation/useGoTo';
import {useAppSelector} from '../../../store/hooks';
import {selectConsumptionTax} from '../../../store/consumptionTax';

const LOOKS = {
  open: {icon: 'circle-outline', tone: 'muted'},
  optional: {icon: 'circle-outline', tone: 'muted'},
  done: {icon: 'check-circle', tone: 'good'},
  blocked: {icon: 'alert-circle', tone: 'bad'},
} as const;

/** The way from the books to the tax office, with how far along each part is. */
export function StepsCard({prepared}: {prepared: PreparedReturn}): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const navigation = useAppNavigation();
  const {record, deadline, computed, profile} = prepared;
  const stages = stagesOf(prepared, useAppSelector(selectConsumptionTax));
  const required = stages.filter(stage => stage.state !== 'optional');
  const done = required.filter(stage => stage.state === 'done').length;
  const progress = t('progress', {done, all: required.length});
  const due = t('deadline', {date: say(longDate(deadline))});
  return (
    <Card
      title={t('steps')}
      icon="format-list-checks"
      corner={<SyncBadge collection="returns" id={record.id} />}>
      <ProgressBar share={done / required.length} label={progress} />
      <Txt kind="caption" tone="muted">
        {record.filedOn ? progress : `${progress} · ${due}`}
      </Txt>
      <Rows>
        {stages.map(stage => (
          <StageRow key={stage.title.en} stage={stage} />
        ))}
        {!computed.forecast && (
          <Row
            icon="file-eye-outline"
            title={t('preview')}
            onPress={() => navigation.navigate('Documents')}
          />
        )}
        {!computed.forecast && (
          <Row
            {...(profile.locked ? LOOKS.done : {icon: 'send-outline'})}
            title={t('filing')}
            onPress={() => navigation.navigate('Filing')}
          />
        )}
      </Rows>
    </Card>
  );
}

function StageRow({stage: {title, note, state, left, place}}: {stage: Stage}) {
  const {t} = useTranslation('return');
  const say = useText();
  const goTo = useGoTo();
  const standing = (
    <Txt kind="caption" tone={LOOKS[state].tone}>
      {state === 'open' && left ? t('left', {n: left}) : t(`stage_${state}`)}
    </Txt>
  );
  return (
    <Row
      {...LOOKS[state]}
      title={say(title)}
      subtitle={note && say(note)}
      end={standing}
      onPress={() => goTo(place)}
    />
  );
}
