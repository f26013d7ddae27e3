import type { ReactElement } from 'react';
import { Animated, Easing, ScrollView, StyleSheet, View } from 'react-native';

import type { BannerOutcome } from '../../domain/scanOutcome';
import { useAnimationProgress } from '../../hooks/useAnimationProgress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radius, spacing } from '../../theme/metrics';
import { bannerColors, fixedColors } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { Glyph } from '../ui/Glyph';
import { WideButton } from '../ui/WideButton';

import { Countdown } from './Countdown';
import { getOutcomeContent } from './outcomeContent';

const ENTRANCE_MS = 200;
const ENTRANCE_EASING = Easing.out(Easing.cubic);
const MAX_SHORT_TITLE_LENGTH = 40;

interface Props {
  outcome: BannerOutcome;
  onScanAnother: () => void;
  onRetry: () => void;
  onDone: () => void;
}

export function OutcomeBanner({ outcome, onScanAnother, onRetry, onDone }: Props): ReactElement {
  const { tone, icon, label, title, detail, passedChecks } = getOutcomeContent(outcome);
  const { foreground, background } = bannerColors[tone];
  const isCompact = useIsCompact();
  const entrance = useAnimationProgress(ENTRANCE_MS, ENTRANCE_EASING);
  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [80, 0] });
  useAnnouncement([title.replace('\n', ' '), detail].filter(Boolean).join('. '));

  const buttonColors = { foreground: background, background: foreground };
  const fullSizeVariant = title.length <= MAX_SHORT_TITLE_LENGTH ? 'banner' : 'subtitle';
  return (
    <Animated.View
      style={[
        styles.banner,
        isCompact && styles.compactBanner,
        { backgroundColor: background, transform: [{ translateY }] },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.line}>
          <Glyph name={icon} color={foreground} size={isCompact ? 28 : 40} />
          <AppText variant="label" color={foreground} style={styles.lineText}>
            {label}
          </AppText>
        </View>
        <AppText role="heading" variant={isCompact ? 'header' : fullSizeVariant} color={foreground}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="menuItem" color={foreground}>
            {detail}
          </AppText>
        )}
        {passedChecks?.map((check) => (
          <View key={check} style={styles.line}>
            <Glyph name="checkmark-circle" color={foreground} size={20} />
            <AppText variant="bodyMedium" color={foreground} style={styles.lineText}>
              {check}
            </AppText>
          </View>
        ))}
      </ScrollView>
      <ButtonRow minButtonWidth="32%">
        {outcome.kind === 'testPassed' && (
          <WideButton
            label="Done"
            colors={{ foreground, background: fixedColors.transparent }}
            style={{ borderColor: foreground }}
            onPress={onDone}
          />
        )}
        {outcome.kind === 'saveFailed' ? (
          <WideButton label="Try again" icon="refresh" colors={buttonColors} onPress={onRetry} />
        ) : (
          <WideButton
            label="Scan another"
            icon="scan-outline"
            colors={{ ...buttonColors, foreground: fixedColors.panelText }}
            onPress={onScanAnother}
          />
        )}
      </ButtonRow>
      {'passage' in outcome && <Countdown color={foreground} onElapsed={onDone} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexShrink: 1,
    marginHorizontal: spacing.gap,
    padding: spacing.lg,
    gap: spacing.gutter,
    borderRadius: radius.banner,
    overflow: 'hidden',
  },
  compactBanner: { padding: spacing.gutter, gap: spacing.gap },
  content: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
});
