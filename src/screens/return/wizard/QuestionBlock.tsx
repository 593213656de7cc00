import type {Offer} from '@choba/core/return/offers/offers';
import type {Step} from '@choba/core/return/questions/interview';
import type {Detail} from '@choba/core/return/questions/question';
import {CHOOSE} from '@choba/core/validation';
import isEqual from 'fast-deep-equal/es6';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Button} from '../../../components/Button';
import {YesNo} from '../../../components/form/Segmented';
import {Notice} from '../../../components/Notice';
import {useRevealed} from '../../../components/reveal';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {SiteLink} from '../../../components/SiteLink';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useGoTo} from '../../../navigation/useGoTo';
import type {Answering} from '../useAnswering';
import {OfferBox} from './OfferBox';
import {useOpenForm} from './useOpenForm';

type Props = {
  step: Step;
  offers: readonly Offer[];
  /** Marks it as wanting an answer, if it has none. */
  urged: boolean;
  onAnswer: Answering['answer'];
};

function Question({step, offers, urged, onAnswer}: Props): ReactElement {
  const say = useText();
  const {key, ask, help, answer, settledAs, source, detail, blocked} = step;
  const wanted = urged && answer === undefined;
  return (
    <View style={styles.question}>
      <Wording title={say(settledAs ?? ask)} help={say(help)} wanted={wanted} />
      {offers.map(offer => (
        <OfferBox key={offer.id} offer={offer} />
      ))}
      {!settledAs && (
        <YesNo
          label={say(ask)}
          labelInside
          help={source && say(source)}
          error={wanted ? CHOOSE : undefined}
          value={answer}
          onChange={given => onAnswer({[key]: given})}
        />
      )}
      {blocked && <Blocked {...blocked} />}
      {detail && <Backing {...detail} />}
    </View>
  );
}

/** An answer makes every step anew, so they are compared by value. */
export const QuestionBlock = memo(Question, isEqual);

function Wording({title, help, wanted}: {title: string; help: string; wanted: boolean}) {
  return (
    <View ref={useRevealed(wanted)} style={styles.words}>
      <Txt kind="strong">{title}</Txt>
      <Txt kind="caption" tone="muted">
        {help}
      </Txt>
    </View>
  );
}

function Blocked({reason, fix}: NonNullable<Step['blocked']>) {
  const {t} = useTranslation('return');
  const say = useText();
  const goTo = useGoTo();
  return (
    <View>
      <Notice tone="bad" message={say(reason)} />
      {fix ? (
        <Button look="clear" title={t('changeSetting')} onPress={() => goTo(fix)} />
      ) : (
        <SiteLink to="returnSite" />
      )}
    </View>
  );
}

function Backing({rows, add}: Detail) {
  const say = useText();
  const open = useOpenForm();
  return (
    <View>
      <Rows>
        {rows.map(({title, note, amountYen, gap, form}, n) => (
          <Row
            key={n}
            icon={gap ? 'alert-outline' : 'check-circle'}
            tone={gap ? 'caution' : 'good'}
            title={say(title)}
            subtitle={note && say(note)}
            end={amountYen !== undefined && <Amount yen={amountYen} />}
            onPress={() => open(form)}>
            {gap && (
              <Txt kind="caption" tone="caution">
                {say(gap)}
              </Txt>
            )}
          </Row>
        ))}
      </Rows>
      {add && (
        <Button
          look={rows.length > 0 ? 'clear' : 'outline'}
          icon="plus"
          title={say(add.label)}
          onPress={() => open(add.form)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({question: {gap: 8, paddingVertical: 12}, words: {gap: 2}});
