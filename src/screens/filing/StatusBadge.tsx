import {type ReturnStatus, STATUS_NAMES} from '@choba/core/submission/status';
import type {ReactElement} from 'react';
import {Badge} from '../../components/Badge';
import {useText} from '../../i18n/useText';
import type {Tone} from '../../theme/palette';

const TONES: Record<ReturnStatus, Tone> = {
  draft: 'muted',
  ready: 'link',
  submitting: 'caution',
  submitted: 'good',
  rejected: 'bad',
};

export function StatusBadge({status}: {status: ReturnStatus}): ReactElement {
  return <Badge label={useText()(STATUS_NAMES[status])} tone={TONES[status]} />;
}
