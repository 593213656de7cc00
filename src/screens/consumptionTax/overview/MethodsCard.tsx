import {formatYen} from '@choba/core/money';
import {costYen, type MethodOption} from '@choba/core/tax/consumption/comparison';
import {savingOf} from '@choba/core/tax/consumption/outline';
import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {useExplain} from '../../../components/FigureRow';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {themedStyles} from '../../../theme/theme';
import {useSaving} from '../useSaving';

/** Each method's tax for the year side by side, and below them why each is open or closed. */
export function MethodsCard({tax}: {tax: ConsumptionTax}): ReactElement {
  const {t} = useTranslation('consumptionTax');
  const say = useText();
  const explain = useExplain();
  const saving = useSaving();
  const styles = useStyles();
  const {methods, chosen, recommended} = tax;
  const saved = savingOf(tax);
  return (
    <Card title={t('methods')} icon="scale-balance">
      <View role="radiogroup" aria-label={t('methods')} style={styles.tiles}>
        {methods.map(option => {
          const best = option.method === recommended?.method;
          return (
            <Tile
              key={option.method}
              option={option}
              best={best}
              chosen={option.method === chosen?.method}
              onChoose={() => saving.choose(best ? null : option.method)}
            />
          );
        })}
      </View>
      <Failure of={saving} />
      {saved && (
        <Notice tone="good" message={t('saves', {amount: saved.yen, other: say(saved.against)})} />
      )}
      <Rows>
        {methods.map(({method, name, reason, tax: worked}) => (
          <Row
            key={method}
            strong
            title={say(name)}
            subtitle={say(reason)}
            onPress={worked ? explain({...worked.settlement.forYear, label: name}) : undefined}
          />
        ))}
      </Rows>
    </Card>
  );
}

type TileProps = {option: MethodOption; best: boolean; chosen: boolean; onChoose(): void};

/** A closed method is greyed but not dimmed, since its tax is there to be read. */
function Tile({option: {name, status, tax}, best, chosen, onChoose}: TileProps) {
  const {t} = useTranslation('consumptionTax');
  const say = useText();
  const styles = useStyles();
  const open = status === 'open';
  const tone = open ? 'body' : 'muted';
  const idle = open ? 'radiobox-blank' : 'minus-circle-outline';
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      disabled={!open}
      onPress={onChoose}
      style={({pressed}) => [
        styles.tile,
        !open && styles.closed,
        (chosen || pressed) && styles.chosen,
      ]}>
      <Icon name={chosen ? 'check-circle' : idle} size={20} tone={chosen ? 'link' : 'muted'} />
      <Txt tone={tone} centred style={styles.name}>
        {say(name)}
      </Txt>
      <Txt kind="title" tone={tone} centred>
        {tax ? formatYen(costYen(tax)) : '—'}
      </Txt>
      <Txt kind="caption" tone={best ? 'good' : 'muted'} centred>
        {t(best ? 'recommended' : `method_${status}`)}
      </Txt>
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    flexBasis: 96,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  name: {flexGrow: 1},
  closed: {borderColor: colors.field, backgroundColor: colors.field},
  chosen: {borderColor: colors.link, backgroundColor: colors.selected},
}));
