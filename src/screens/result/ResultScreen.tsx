import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodePage } from '../../components/result/CodePage';
import { CodeTabs, type CodeTab } from '../../components/result/CodeTabs';
import { PartPager } from '../../components/result/PartPager';
import { QrCode } from '../../components/result/QrCode';
import { splitResultPayload } from '../../domain/resultParts';
import { useRaceSnapshot } from '../../hooks/useRaceSnapshot';

export function ResultScreen(): ReactElement | null {
  const { race } = useRaceSnapshot();
  const [selectedTab, setSelectedTab] = useState<CodeTab>('result');
  if (race?.state !== 'finished') return null;

  const isVerification = selectedTab === 'verification';
  return (
    <CodePage title="Result code" race={race}>
      <CodeTabs selectedTab={selectedTab} onSelect={setSelectedTab} />
      {/* Hidden but mounted, so the visible part and the encoded codes survive a tab change. */}
      <View
        collapsable={false}
        aria-hidden={isVerification}
        style={isVerification && styles.hidden}
      >
        <ResultCodes payload={race.resultPayload} />
      </View>
      {isVerification && (
        <QrCode
          label="Verification code"
          text={race.signatureCode}
          caption="Lets the organizers confirm that your result came from this phone, unchanged."
        />
      )}
    </CodePage>
  );
}

function ResultCodes({ payload }: { payload: string }): ReactElement {
  const parts = useMemo(() => splitResultPayload(payload), [payload]);
  if (parts.length > 1) return <PartPager parts={parts} />;
  return (
    <QrCode
      label="Result code"
      text={payload}
      caption="Show this code to the organizers, then show the Verification tab."
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
