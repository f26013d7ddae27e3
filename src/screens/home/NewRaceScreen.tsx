import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { Explanation } from '../../components/layout/Explanation';
import { Page } from '../../components/layout/Page';
import { TitleBar } from '../../components/layout/TitleBar';
import { StrongText, SupportingText } from '../../components/ui/AppText';
import { ErrorCallout, SAVE_FAILED_MESSAGE } from '../../components/ui/Callout';
import { WideButton } from '../../components/ui/WideButton';
import { useServices } from '../../contexts/ServicesContext';
import { formatCount, formatTeam } from '../../domain/formatting';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useRaceSnapshot } from '../../hooks/useRaceSnapshot';
import type { ScreenProps } from '../../navigation/routes';
import { radius, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { FONT_FAMILY, MAX_FONT_SCALE, typography } from '../../theme/typography';

const CONFIRMATION_WORD = 'NEW';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function NewRaceScreen({ navigation }: ScreenProps<'NewRace'>): ReactElement | null {
  const { raceService } = useServices();
  const { palette } = useAppTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Kept after the deletion, so the text stays while the screen animates out.
  const [race] = useState(useRaceSnapshot().race);
  const [typedText, setTypedText] = useState('');
  const deletion = useAsyncAction(async () => {
    await raceService.deleteRace();
    if (navigation.isFocused()) navigation.goBack();
  });
  if (!race) return null;

  // The field is in the footer, so it and the delete button stay above the keyboard.
  const footer = (
    <>
      {deletion.hasFailed && <ErrorCallout message={SAVE_FAILED_MESSAGE} />}
      <View style={styles.field}>
        <SupportingText aria-hidden variant="label">
          {FIELD_LABEL}
        </SupportingText>
        <TextInput
          mode="outlined"
          aria-label={FIELD_LABEL}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE.text}
          style={[styles.input, { backgroundColor: palette.surface }]}
          contentStyle={styles.inputText}
          outlineStyle={styles.inputOutline}
        />
      </View>
      <WideButton
        label="Delete and start a new race"
        icon="trash-outline"
        colors={fixedColors.destructive}
        isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
        isBusy={deletion.isPending}
        onPress={deletion.runAction}
      />
      {!isKeyboardVisible && (
        <WideButton
          label="Keep my result"
          isDisabled={deletion.isPending}
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page header={<TitleBar title="New race" />} footer={footer}>
        <Explanation
          icon="trash-outline"
          tone="error"
          title="Has your result been read?"
          message={
            <>
              A new race deletes the result of{' '}
              <StrongText>{formatTeam(race.teamId, race.teamName)}</StrongText> and its{' '}
              <StrongText>{formatCount(race.passageCount, 'passage')}</StrongText>. This cannot be
              undone.
            </>
          }
        />
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { gap: spacing.sm },
  input: { fontSize: typography.header.fontSize },
  inputText: { fontFamily: FONT_FAMILY, fontWeight: '700', letterSpacing: 2 },
  inputOutline: { borderRadius: radius.card },
});
