import type {Review} from '@choba/core/review/review';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {Txt} from '../../../components/Txt';
import {useAppNavigation} from '../../../navigation/routes';

export function PairsFirstCard({
  matches,
  duplicates,
}: Pick<Review, 'matches' | 'duplicates'>): ReactElement {
  const {t} = useTranslation('review');
  const navigation = useAppNavigation();
  return (
    <Card icon="numeric-1-circle-outline" title={t('pairsFirst')}>
      <Txt kind="caption" tone="muted">
        {t('pairsFirstHelp')}
      </Txt>
      <Rows>
        {matches.length > 0 && (
          <Row
            strong
            icon="swap-horizontal"
            title={t('toMatch', {n: matches.length})}
            onPress={() => navigation.navigate('Match')}
          />
        )}
        {duplicates.length > 0 && (
          <Row
            strong
            icon="content-duplicate"
            title={t('possibleDuplicates', {n: duplicates.length})}
            onPress={() => navigation.navigate('Duplicates')}
          />
        )}
      </Rows>
    </Card>
  );
}
