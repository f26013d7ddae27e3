import type { ReactElement } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { fixedColors } from '../../theme/palettes';

import { ErrorCallout } from './Callout';
import { WideButton } from './WideButton';

interface Props {
  label: string;
  openSettings: () => Promise<void>;
}

export function SettingsButton({ label, openSettings }: Props): ReactElement {
  const { runAction, hasFailed } = useAsyncAction(openSettings);
  return (
    <>
      {hasFailed && <ErrorCallout message="Could not open settings. Open the Settings app." />}
      <WideButton
        label={label}
        icon="settings-outline"
        colors={fixedColors.primary}
        onPress={runAction}
      />
    </>
  );
}
