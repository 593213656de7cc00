import type {Figure} from '@choba/core/figure';
import type {ReactElement} from 'react';
import {useText} from '../i18n/useText';
import {useAppNavigation} from '../navigation/routes';
import {useGoTo} from '../navigation/useGoTo';
import {Amount} from './Amount';
import {Row} from './Row';

/** What a tap on a figure does: show its working or, at the bottom, the records behind it. */
export function useExplain(): (figure: Figure) => (() => void) | undefined {
  const navigation = useAppNavigation();
  const goTo = useGoTo();
  return figure => {
    const {how, parts, origin} = figure;
    return how || parts?.length
      ? () => navigation.push('Figure', {figure})
      : origin && (() => goTo(origin));
  };
}

export function FigureRow({figure, strong}: {figure: Figure; strong?: boolean}): ReactElement {
  const say = useText();
  return (
    <Row
      title={say(figure.label)}
      strong={strong}
      end={<Amount yen={figure.amountYen} kind={strong ? 'title' : 'strong'} />}
      onPress={useExplain()(figure)}
    />
  );
}
