import { useCallback, useState, type ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { darkPalette } from '../../theme/palettes';
import { FailurePage } from '../layout/FailurePage';
import { FixedTheme } from '../layout/FixedTheme';
import { Page } from '../layout/Page';
import { TitleBar } from '../layout/TitleBar';

import { CameraPermissionPage } from './CameraPermissionPage';
import { CameraSurface, type CameraSurfaceProps } from './CameraSurface';

/** Shows the camera, or the reason why it cannot run. */
export function ScannerView<Result>(props: CameraSurfaceProps<Result>): ReactElement {
  const { logError } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const handleMountError = useCallback(
    (error: Error) => {
      logError(error);
      setHasCameraFailed(true);
    },
    [logError],
  );

  if (permission && permission.status !== 'granted') {
    return (
      <CameraPermissionPage
        title={props.title}
        permission={permission}
        onRequest={requestPermission}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <FailurePage
        header={<TitleBar title={props.title} />}
        icon="videocam-off-outline"
        title="The camera did not start"
        message="Close any other app that uses the camera, then try again. If it still fails, restart the phone."
        onRetry={() => setHasCameraFailed(false)}
      />
    );
  }
  return (
    <FixedTheme palette={darkPalette}>
      {permission ? (
        <CameraSurface {...props} onMountError={handleMountError} />
      ) : (
        <Page header={null} />
      )}
    </FixedTheme>
  );
}
