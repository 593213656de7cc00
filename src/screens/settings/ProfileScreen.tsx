import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChoiceList} from '../../components/form/ChoiceList';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useDraft} from '../../components/form/useDraft';
import {LockedNotice} from '../../components/LockedNotice';
import {ModeField, ReturnTypeField} from '../../components/ModeFields';
import type {ScreenProps} from '../../navigation/routes';
import {useProfile, useWorkspace} from '../../store/hooks';

const TIERS = ['650k', '550k', '100k'] as const;
const WHITE = {returnType: 'white', blueDeductionTier: 'none'} as const;

export function ProfileScreen({navigation}: ScreenProps<'Profile'>): ReactElement {
  const {t} = useTranslation(['settings', 'onboarding']);
  const workspace = useWorkspace();
  const profile = useProfile();
  const tier = profile.blueDeductionTier === 'none' ? TIERS[0] : profile.blueDeductionTier;
  const {fullName, mode, returnType} = profile;
  const draft = useDraft({fullName, mode, returnType, blueDeductionTier: tier}, async values => {
    const blue = values.mode === 'business' && values.returnType === 'blue';
    await workspace.update('profiles', profile.id, (held = profile) => ({
      ...held,
      ...values,
      ...(!blue && WHITE),
    }));
    navigation.goBack();
  });
  const tiers = TIERS.map(value => ({
    value,
    label: t(`tier${value}`),
    hint: t(`tier${value}Hint`),
  }));
  return (
    <FormScreen draft={draft}>
      <LockedNotice />
      <Card>
        <TextField
          {...draft.field('fullName')}
          label={t('onboarding:fullName')}
          icon="account-outline"
          autoComplete="name"
        />
      </Card>
      <Card title={t('onboarding:mode')}>
        <ModeField {...draft.field('mode')} />
        <Button
          look="clear"
          title={t('findMode')}
          onPress={() => navigation.replace('ModeFinder')}
        />
      </Card>
      {draft.values.mode === 'business' && (
        <Card>
          <ReturnTypeField {...draft.field('returnType')} />
          {draft.values.returnType === 'blue' && (
            <ChoiceList
              {...draft.field('blueDeductionTier')}
              label={t('blueTier')}
              options={tiers}
            />
          )}
        </Card>
      )}
    </FormScreen>
  );
}
