import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing, targetSize } from '../../theme/metrics';
import { darkPalette, fixedColors } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

export const ScannerBar = memo(function ScannerBar({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <RoundButton
        label="Close scanner"
        icon="close"
        size={targetSize.button}
        style={styles.control}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant="button" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
});

interface TorchSwitchProps {
  isOn: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function TorchSwitch({ isOn, isDisabled, onToggle }: TorchSwitchProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.torch, !isCompact && styles.raisedTorch]}>
      <RoundButton
        label="Torch"
        icon={isOn ? 'flashlight' : 'flashlight-outline'}
        size={targetSize.mainAction}
        color={isOn ? darkPalette.background : darkPalette.text}
        isChecked={isOn}
        isDisabled={isDisabled}
        style={[styles.control, isOn && styles.checkedControl]}
        onPress={onToggle}
      />
      <AppText aria-hidden variant="label">
        {isOn ? 'Torch on' : 'Torch'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
  title: { flex: 1, marginLeft: spacing.xs, marginRight: targetSize.button, textAlign: 'center' },
  control: {
    backgroundColor: darkPalette.surface,
    borderColor: fixedColors.cameraControlOutline,
    borderWidth: 1,
  },
  checkedControl: { backgroundColor: darkPalette.text },
  torch: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  raisedTorch: { marginTop: spacing.xl, marginBottom: 2 * spacing.xl },
});
