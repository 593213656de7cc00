import type {Outlook} from '@choba/core/home/outlook';
import type {OutlookLine} from '@choba/core/home/outlookLines';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useExplain} from '../../components/FigureRow';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {BalanceRow} from '../../components/TaxBar';
import {Txt} from '../../components/Txt';
import {useNextStep} from '../../hooks/useNextStep';
import {useText} from '../../i18n/useText';
import {useGoTo} from '../../navigation/useGoTo';
import {themedStyles} from '../../theme/theme';

const TONES = {estimate: 'muted', forecast: 'muted', ready: 'good', filed: 'good'} as const;
const ICONS = {
  consumptionTax: 'percent-outline',
  residentTax: 'home-city-outline',
  hometown: 'gift-outline',
} as const;

/** The year so far: what is owed or comes back, by when, and the next thing to do. */
export const TaxCard = memo(function Tax({outlook}: {outlook: Outlook}) {
  const {t} = useTranslation('home');
  const say = useText();
  const goTo = useGoTo();
  const styles = useStyles();
  const {taxYear, incomeTax, standing, deadline, lines, notices} = outlook;
  const next = useNextStep(outlook.next);
  return (
    <Card
      title={t('tax', {year: taxYear})}
      icon="calculator-variant-outline"
      corner={incomeTax && standing && <Badge label={t(standing)} tone={TONES[standing]} />}>
      {incomeTax ? (
        <View style={styles.inset}>
          <BalanceRow
            figure={incomeTax}
            refund={incomeTax.refund}
            note={incomeTax.caveat && say(incomeTax.caveat)}
          />
        </View>
      ) : (
        <Txt tone="muted">{t('taxUnknown')}</Txt>
      )}
      <View style={styles.deadline}>
        <Txt>{say(deadline.date)}</Txt>
        {deadline.left && (
          <Txt kind="strong" tone={deadline.urgent ? 'caution' : 'body'}>
            {say(deadline.left)}
          </Txt>
        )}
      </View>
      {next && (
        <Button
          look={incomeTax && standing !== 'filed' ? 'solid' : 'outline'}
          title={say(next.label)}
          onPress={() => goTo(next.place)}
        />
      )}
      {lines.length > 0 && (
        <Rows>
          {lines.map(line => (
            <Line key={line.id} line={line} />
          ))}
        </Rows>
      )}
      {notices.map(({id, message}) => (
        <Notice key={id} message={say(message)} />
      ))}
    </Card>
  );
});

function Line({line: {id, label, note, figure, place}}: {line: OutlookLine}) {
  const say = useText();
  const goTo = useGoTo();
  const explain = useExplain();
  return (
    <Row
      icon={ICONS[id]}
      title={say(label)}
      subtitle={note && say(note)}
      end={figure && <Amount yen={figure.amountYen} />}
      onPress={place ? () => goTo(place) : figure && explain(figure)}
    />
  );
}

const useStyles = themedStyles(colors => ({
  inset: {padding: 4, paddingLeft: 12, borderRadius: 8, backgroundColor: colors.field},
  deadline: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8},
}));
