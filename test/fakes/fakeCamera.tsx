import { useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';

import type { CameraPermission, CameraPreviewProps } from '../../src/services/types';

export function createFakeCamera() {
  const camera = {
    permission: { status: 'granted', canAskAgain: true } as CameraPermission,
    /** The props of the mounted preview; null while the camera is off. */
    props: null as CameraPreviewProps | null,
    mountCount: 0,
    getPermission: jest.fn(async () => camera.permission),
    requestPermission: jest.fn(async () => camera.permission),
    Preview,
  };

  function registerProps(props: CameraPreviewProps | null) {
    camera.props = props;
  }

  function countMount() {
    camera.mountCount += 1;
  }

  function Preview(props: CameraPreviewProps) {
    useLayoutEffect(() => {
      registerProps(props);
      return () => registerProps(null);
    });
    useEffect(countMount, []);
    return <View />;
  }

  return camera;
}
