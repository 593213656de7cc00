import {MODE_HINTS, MODE_NAMES} from '@choba/core/modes';
import {type Mode, MODES, type TaxProfile} from '@choba/core/records/profile';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useText} from '../i18n/useText';
import {ChoiceList} from './form/ChoiceList';
import type {FieldProps} from './form/Field';
import {Segmented} from './form/Segmented';

type Props<Value> = Omit<FieldProps<Value>, 'label'>;

const ICONS = {
  business: 'storefront-outline',
  sideJob: 'briefcase-plus-outline',
  deductionsOnly: 'hand-heart-outline',
} as const;

export function ModeField({
  recommended,
  ...field
}: Props<Mode> & {recommended?: Mode}): ReactElement {
  const {t} = useTranslation('onboarding');
  const say = useText();
  const options = MODES.map(value => ({
    value,
    label: say(MODE_NAMES[value]),
    hint: say(MODE_HINTS[value]),
    icon: ICONS[value],
    badge: value === recommended ? t('recommended') : undefined,
  }));
  return (
    <ChoiceList {...field} label={t('mode')} labelInside help={t('modeHelp')} options={options} />
  );
}

export function ReturnTypeField(field: Props<TaxProfile['returnType']>): ReactElement {
  const {t} = useTranslation('onboarding');
  const options = (['blue', 'white'] as const).map(value => ({value, label: t(value)}));
  return <Segmented {...field} label={t('returnType')} help={t('blueHelp')} options={options} />;
}
