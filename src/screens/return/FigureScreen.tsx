import type {ReactElement} from 'react';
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

/** How one figure was worked out. Each part opens this screen again, down to the user's records. */
export function FigureScreen({route}: ScreenProps<'Figure'>): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const goTo = useGoTo();
  const {label, amountYen, how, law, parts = [], origin} = route.params.figure;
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
            {parts.map((part, n) => (
              <FigureRow key={n} figure={part} />
            ))}
          </Rows>
        </Card>
      )}
    </Screen>
  );
}
