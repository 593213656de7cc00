import type {Offer} from '@choba/core/return/offers/offers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Failure} from '../../../components/Failure';
import {FigureRow} from '../../../components/FigureRow';
import {Txt} from '../../../components/Txt';
import {type Action, useAction} from '../../../hooks/useAction';
import {useText} from '../../../i18n/useText';
import {useRecord, useWorkspace} from '../../../store/hooks';
import {useChangeReturn} from '../../../store/taxReturn';
import {newRecord} from '../../../store/workspace';
import {themedStyles} from '../../../theme/theme';

function useAccepting(offer: Offer): Action<[]> {
  const workspace = useWorkspace();
  const changeReturn = useChangeReturn();
  const outdated = useRecord('deductionItems', 'item' in offer ? offer.outdatedId : undefined);
  return useAction(() => {
    if (offer.question === 'prepaid') {
      const prepaidYen = offer.figure.amountYen;
      return changeReturn(({answers}) => ({prepaidYen, answers: {...answers, prepaid: true}}));
    }
    const {amountYen, importKey} = offer.item;
    return workspace.save(
      'deductionItems',
      outdated ? {...outdated, amountYen, importKey} : {...offer.item, ...newRecord()},
    );
  });
}

/** A total from the journal that answers the question with one tap. It opens on to its entries. */
export function OfferBox({offer}: {offer: Offer}): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const accepting = useAccepting(offer);
  const {figure, caution} = offer;
  return (
    <View role="group" aria-label={say(figure.label)} style={useStyles().box}>
      <View>
        <FigureRow figure={figure} />
        <Txt kind="caption">{say(caution)}</Txt>
      </View>
      <Failure of={accepting} />
      <Button title={t('acceptOffer')} onPress={accepting.run} busy={accepting.busy} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {gap: 8, padding: 10, paddingTop: 0, borderRadius: 8, backgroundColor: colors.selected},
}));
