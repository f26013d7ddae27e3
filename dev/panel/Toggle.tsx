import type { ReactElement } from 'react';

import { updatePreviewState, usePreviewState, type PreviewState } from '../previewState';

interface ToggleProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Toggle({ label, isChecked, onChange }: ToggleProps): ReactElement {
  return (
    <label className="toggle">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

type FlagName = Extract<keyof PreviewState, `is${string}` | `should${string}`>;

export function FlagToggle({ label, flag }: { label: string; flag: FlagName }): ReactElement {
  const isChecked = usePreviewState((state) => state[flag]);
  return (
    <Toggle
      label={label}
      isChecked={isChecked}
      onChange={(value) => updatePreviewState({ [flag]: value })}
    />
  );
}
