import { useEffect, useRef, useState, type ReactElement } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../App';

import { usePreviewState } from './previewState';
import { startTextScaling } from './standIns/largeText';
import { createPreviewServices } from './standIns/services';

const REGULAR_PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const SMALL_PHONE = {
  frame: { x: 0, y: 0, width: 320, height: 568 },
  insets: { top: 20, bottom: 0, left: 0, right: 0 },
};

/** One launch of the app. A new `key` restarts it. */
export function PhoneFrame(): ReactElement {
  const [services] = useState(createPreviewServices);
  const { frame, insets } = usePreviewState((state) =>
    state.isSmallPhone ? SMALL_PHONE : REGULAR_PHONE,
  );
  const isLargeText = usePreviewState((state) => state.isLargeText);
  const screenRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (isLargeText && screenRef.current) return startTextScaling(screenRef.current);
  }, [isLargeText]);

  return (
    <div className="phone">
      <div
        ref={screenRef}
        className="phone-screen"
        data-testid="phone"
        style={{ width: frame.width, height: frame.height }}
      >
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            <App services={services} />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
    </div>
  );
}
