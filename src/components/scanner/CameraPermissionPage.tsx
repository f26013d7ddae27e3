import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { CameraPermission } from '../../services/types';
import { fixedColors } from '../../theme/palettes';
import { Explanation } from '../layout/Explanation';
import { Page } from '../layout/Page';
import { TitleBar } from '../layout/TitleBar';
import { NumberedSteps } from '../ui/NumberedSteps';
import { SettingsButton } from '../ui/SettingsButton';
import { WideButton } from '../ui/WideButton';

const FIRST_REQUEST_STEPS = ['Tap Continue', 'Allow the camera when your phone asks'];
const DENIED_STEPS = [
  'Open settings',
  'Allow the camera for Trailstamp',
  'Come back: scanning starts by itself',
];

interface Props {
  title: string;
  permission: CameraPermission;
  onRequest: () => void;
}

export function CameraPermissionPage({ title, permission, onRequest }: Props): ReactElement {
  const { systemSettings } = useServices();
  const isDenied = permission.status === 'denied';
  const footer = isDenied ? (
    <>
      <SettingsButton label="Open settings" openSettings={systemSettings.openAppSettings} />
      {permission.canAskAgain && (
        <WideButton label="Ask again" icon="camera-outline" onPress={onRequest} />
      )}
    </>
  ) : (
    <WideButton label="Continue" colors={fixedColors.primary} onPress={onRequest} />
  );

  return (
    <Page header={<TitleBar title={title} />} footer={footer}>
      <Explanation
        icon="camera-outline"
        tone={isDenied ? 'warning' : 'success'}
        title="Trailstamp needs the camera"
        message="It is only used to read race codes. No photo is taken and nothing leaves this phone."
      >
        <NumberedSteps steps={isDenied ? DENIED_STEPS : FIRST_REQUEST_STEPS} />
      </Explanation>
    </Page>
  );
}
