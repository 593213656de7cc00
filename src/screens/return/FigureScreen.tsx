import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatYen} from '@choba/core/money';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FigureRow} from '../../components/FigureRow';
import {Rows} from '../../components/Rows';
import {Screen} from '../../components/Screen';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import type {ScreenProps} from '../../navigation/routes';
import {useGoTo} from '../../navigation/useGoTo';

const PARTS_AT_A_TIME = 50;

/** How one figure was worked out. Each part opens this screen again, down to the user's records. */
export function FigureScreen({route}: ScreenProps<'Figure'>): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const goTo = useGoTo();
  const {label, amountYen, how, law, parts = [], origin} = route.params.figure;
  const [shown, setShown] = useState(PARTS_AT_A_TIME);
  return (
    <Screen>
      <Card title={say(label)}>
        <Txt kind="counter" tone="link" centred>
          {formatYen(amountYen)}
        </Txt>
        {how && <Txt>{say(how)}</Txt>}
        {law && (
          <Txt kind="caption" tone="muted">
            {t('law', {law})}
          </Txt>
        )}
        {origin && <Button look="outline" title={t('seeSource')} onPress={() => goTo(origin)} />}
      </Card>
      {parts.length > 0 && (
        <Card title={t('workedFrom')}>
          <Rows>
            {parts.slice(0, shown).map((part, n) => (
              <FigureRow key={n} figure={part} />
            ))}
          </Rows>
          {parts.length > shown && (
            <Button
              look="clear"
              title={t('showMore', {n: parts.length - shown})}
              onPress={() => setShown(shown + PARTS_AT_A_TIME)}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
