import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useServices } from '../../contexts/ServicesContext';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useCodeSize } from '../../hooks/useCodeSize';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/metrics';
import { fixedColors, lightPalette } from '../../theme/palettes';
import { EmptyMessage } from '../layout/EmptyMessage';
import { SupportingText } from '../ui/AppText';

const QUIET_ZONE_MODULES = 4;

interface Props {
  /** For screen readers. */
  label: string;
  /** Null keeps the busy state. */
  text: string | null;
  caption?: string;
  /** False postpones encoding. A code that has been drawn stays drawn. */
  isEnabled?: boolean;
}

/** Encoding blocks the JavaScript thread, so a busy state is painted first. */
export function QrCode({ label, text, caption, isEnabled = true }: Props): ReactElement {
  const { logError } = useServices();
  const size = useCodeSize();
  const captionVariant = useIsCompact() ? 'caption' : 'body';
  const canEncode = useAfterPaint(isEnabled) && text !== null;
  const [hasOverflowed, setHasOverflowed] = useState(false);

  // QRCode calls this during its render, when a parent must not set state.
  function handleError(error: unknown): void {
    logError(error);
    setTimeout(() => setHasOverflowed(true), 0);
  }

  if (hasOverflowed) {
    return (
      <EmptyMessage
        icon="qr-code-outline"
        tone="warning"
        title="Too long for a QR code"
        message="Show this screen to the organizers. Your passages and result code are safe."
      />
    );
  }
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={label}
        aria-busy={!canEncode}
        style={[styles.box, { width: size, height: size }]}
      >
        {canEncode ? (
          <QRCode
            value={text}
            size={size}
            ecl="L"
            quietZone={(QUIET_ZONE_MODULES * size) / getMinimumModuleCount(text)}
            color={fixedColors.qrCode.foreground}
            backgroundColor={fixedColors.qrCode.background}
            onError={handleError}
          />
        ) : (
          <ActivityIndicator size="large" color={lightPalette.supportingText} />
        )}
      </View>
      {caption && (
        <SupportingText variant={captionVariant} style={styles.caption}>
          {caption}
        </SupportingText>
      )}
    </View>
  );
}

/**
 * A lower bound on the modules per side, which is unknown before encoding. The densest mode
 * stores a character in 10/3 modules, and error correction adds at least a quarter.
 */
function getMinimumModuleCount(text: string): number {
  return Math.max(21, Math.sqrt(text.length * (10 / 3) * 1.25));
}

const styles = StyleSheet.create({
  box: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  caption: { paddingHorizontal: spacing.gutter, textAlign: 'center' },
});
