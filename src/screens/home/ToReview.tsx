import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Row} from '../../components/Row';
import {useAppNavigation} from '../../navigation/routes';
import {themedStyles} from '../../theme/theme';

export function ToReview({count}: {count: number}): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <View style={useStyles().tinted}>
      <Row
        strong
        icon="inbox-arrow-down-outline"
        tone="caution"
        title={t('waiting', {n: count})}
        subtitle={t('waitingHelp')}
        onPress={() => navigation.navigate('Review')}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tinted: {paddingHorizontal: 16, borderRadius: 10, backgroundColor: colors.notice},
}));
