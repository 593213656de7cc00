import type {Refusal, RefusalCode} from '@choba/core/refusal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useText} from '../i18n/useText';
import {Notice} from './Notice';

const MAY_PASS: readonly RefusalCode[] = ['unavailable', 'internal', 'outsideService'];

/** Why an action, a form or a load failed, with Retry where that could help. Nothing otherwise. */
export function Failure({of}: {of: {failure: Refusal | null; retry(): void}}): ReactElement | null {
  const {t} = useTranslation();
  const say = useText();
  if (!of.failure) {
    return null;
  }
  const action = MAY_PASS.includes(of.failure.code)
    ? {label: t('retry'), onPress: of.retry}
    : undefined;
  return <Notice tone="bad" message={say(of.failure.reason)} action={action} />;
}
