import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Explanation } from '../../components/layout/Explanation';
import { Page } from '../../components/layout/Page';
import { TitleBar } from '../../components/layout/TitleBar';
import { describeMissedScan } from '../../components/scanner/outcomeContent';
import { StrongText, SupportingText } from '../../components/ui/AppText';
import { ErrorCallout } from '../../components/ui/Callout';
import { Glyph } from '../../components/ui/Glyph';
import { SettingsButton } from '../../components/ui/SettingsButton';
import { WideButton } from '../../components/ui/WideButton';
import { useServices } from '../../contexts/ServicesContext';
import { hasDisabledSetting, type ClockState } from '../../domain/clock';
import { formatCount, formatShortDuration, formatLocalTime } from '../../domain/formatting';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useClockState } from '../../hooks/useClockState';
import { useRaceSnapshot } from '../../hooks/useRaceSnapshot';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

import { UnblockInstructions } from './UnblockInstructions';

export function ClockBlockedScreen(props: ScreenProps<'ClockBlocked'>): ReactElement | null {
  const { navigation, route } = props;
  const { clockState, recheckClock } = useClockState();

  useEffect(() => {
    if (clockState.ok) navigation.replace('ControlPointScanner');
  }, [clockState.ok, navigation]);

  if (clockState.ok) return null;
  const refusedScan = route.params?.refusedScan;
  return (
    <BlockedPage
      clockState={clockState}
      refusal={refusedScan ? describeMissedScan(refusedScan.pcId) : null}
      onRecheck={recheckClock}
    />
  );
}

interface BlockedPageProps {
  clockState: ClockState;
  refusal: string | null;
  onRecheck: () => void;
}

function BlockedPage({ clockState, refusal, onRecheck }: BlockedPageProps): ReactElement {
  const { systemSettings, clock } = useServices();
  const { palette } = useAppTheme();
  const passageCount = useRaceSnapshot().race?.passageCount ?? 0;
  const [recheckedAt, setRecheckedAt] = useState<number | null>(null);
  const cause = describeCause(clockState);
  useAnnouncement(`Clock Blocked. ${cause}. ${refusal ?? ''}`.trim());

  function handleRecheck(): void {
    setRecheckedAt(clock.readSample().wallTimeMs);
    onRecheck();
  }

  const footer = (
    <>
      {recheckedAt !== null && (
        <ErrorCallout message={`Still blocked at ${formatLocalTime(recheckedAt)}`} />
      )}
      <SettingsButton label="Open date settings" openSettings={systemSettings.openDateSettings} />
      <WideButton label="Check again" icon="refresh" onPress={handleRecheck} />
    </>
  );
  return (
    <Page header={<TitleBar title="Clock Blocked" />} footer={footer}>
      <Explanation
        icon="time-outline"
        tone="error"
        title={cause}
        message={
          <>
            {refusal && <StrongText color={palette.tones.error.foreground}>{refusal}</StrongText>}
            {refusal && ' '}
            Automatic network time and time zone must be turned on, so that every team is timed by
            the same clock.
          </>
        }
      >
        <UnblockInstructions clockState={clockState} />
        {passageCount > 0 && (
          <View style={styles.passageNotice}>
            <Glyph name="lock-closed-outline" color={palette.supportingText} size={20} />
            <SupportingText variant="caption" style={styles.passageNoticeText}>
              Your {formatCount(passageCount, 'passage')} {passageCount === 1 ? 'is' : 'are'} safe.
            </SupportingText>
          </View>
        )}
      </Explanation>
    </Page>
  );
}

function describeCause(clockState: ClockState): string {
  if (hasDisabledSetting(clockState)) {
    return `Turn on automatic ${clockState.autoTime === false ? 'time' : 'time zone'}`;
  }
  const direction = clockState.monotonicDrift > 0 ? 'ahead' : 'back';
  return `The clock jumped ${formatShortDuration(clockState.monotonicDrift)} ${direction}`;
}

const styles = StyleSheet.create({
  passageNotice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  passageNoticeText: { flex: 1 },
});
