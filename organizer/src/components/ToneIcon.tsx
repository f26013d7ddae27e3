import type { ReactElement } from 'react';
import {
  IoAlertCircle,
  IoCheckmarkCircle,
  IoCloseCircle,
  IoInformationCircle,
} from 'react-icons/io5';

import type { Tone } from '../../../src/theme/palettes';

const ICONS = {
  success: IoCheckmarkCircle,
  info: IoInformationCircle,
  warning: IoAlertCircle,
  error: IoCloseCircle,
};

export function ToneIcon({ tone }: { tone: Tone }): ReactElement {
  const Icon = ICONS[tone];
  return <Icon aria-hidden />;
}
