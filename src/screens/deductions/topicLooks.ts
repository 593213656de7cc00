import type {Topic} from '@choba/core/deductions/topics';
import type {IconName} from '../../components/Icon';

export const TOPIC_ICONS: Record<Topic, IconName> = {
  withholding: 'briefcase-outline',
  medical: 'hospital-box-outline',
  selfMedication: 'pill',
  donation: 'gift-outline',
  premiums: 'shield-check-outline',
};
