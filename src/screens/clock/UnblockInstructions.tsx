import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { NumberedSteps } from '../../components/ui/NumberedSteps';
import { OutlinedGroup } from '../../components/ui/OutlinedGroup';
import { StatusPill } from '../../components/ui/StatusPill';
import { useServices } from '../../contexts/ServicesContext';
import { hasDisabledSetting, type ClockState } from '../../domain/clock';
import { spacing } from '../../theme/metrics';

// iOS opens only the app's own settings page, so its step gives the path.
const AUTOMATIC_TIME_STEP = {
  android: 'Turn on automatic time, then check again',
  ios: 'In Settings › General › Date & Time, turn on Set Automatically, then check again',
};

/** The settings that are off or, after a clock change, the steps that unblock the phone. */
export function UnblockInstructions({ clockState }: { clockState: ClockState }): ReactElement {
  const { platform } = useServices();
  const { autoTime, autoZone } = clockState;
  if (hasDisabledSetting(clockState)) {
    return (
      <OutlinedGroup>
        {autoTime !== null && <SettingRow name="Automatic date & time" isOn={autoTime} />}
        {autoZone !== null && <SettingRow name="Automatic time zone" isOn={autoZone} />}
      </OutlinedGroup>
    );
  }
  return (
    <NumberedSteps
      steps={[
        AUTOMATIC_TIME_STEP[platform],
        'Still blocked? Restart the phone. The organizers will see that it was restarted.',
        'Scan the control point again',
      ]}
    />
  );
}

function SettingRow({ name, isOn }: { name: string; isOn: boolean }): ReactElement {
  return (
    <View accessible aria-label={`${name}: ${isOn ? 'On' : 'Off'}`} style={styles.row}>
      <AppText variant="bodyMedium" style={styles.name}>
        {name}
      </AppText>
      {isOn ? (
        <StatusPill label="On" icon="checkmark" tone="success" />
      ) : (
        <StatusPill label="Off" icon="close" tone="error" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  name: { flex: 1 },
});
