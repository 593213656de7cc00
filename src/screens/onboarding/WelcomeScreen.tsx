import {defaultTaxYear} from '@choba/core/taxYears';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BareScreen} from '../../components/BareScreen';
import {Button} from '../../components/Button';
import {Failure} from '../../components/Failure';
import {useAction} from '../../hooks/useAction';
import {useSignOut} from '../../hooks/useSignOut';
import {useToday} from '../../store/hooks';
import {FinderCards} from './FinderCards';
import {useModeFinder} from './useModeFinder';

/** The Mode Finder for someone with no profile yet. */
export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation(['onboarding', 'auth']);
  const draft = useModeFinder(defaultTaxYear(useToday()));
  const signOut = useAction(useSignOut());
  return (
    <BareScreen title={t('welcome')} message={t('intro')}>
      <FinderCards draft={draft} asksYear />
      <Failure of={draft} />
      <Button title={t('begin')} onPress={draft.run} busy={draft.busy} />
      <Button look="clear" title={t('auth:signOut')} onPress={signOut.run} />
    </BareScreen>
  );
}
