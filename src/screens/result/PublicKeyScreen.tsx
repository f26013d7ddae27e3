import { useMemo, type ReactElement } from 'react';

import { CodePage } from '../../components/result/CodePage';
import { QrCode } from '../../components/result/QrCode';
import { buildPublicKeyCode } from '../../domain/verificationCodes';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useRaceSnapshot } from '../../hooks/useRaceSnapshot';

export function PublicKeyScreen(): ReactElement | null {
  const { race } = useRaceSnapshot();
  // Key derivation blocks the JavaScript thread, so the busy state is painted first.
  const hasPainted = useAfterPaint();
  const publicKeyCode = useMemo(
    () => (race && hasPainted ? buildPublicKeyCode(race.teamId, race.secretKey) : null),
    [race, hasPainted],
  );
  if (!race) return null;

  return (
    <CodePage title="Verification code" race={race}>
      <QrCode
        label="Verification code"
        text={publicKeyCode}
        caption="Show this at check-in if the organizers ask. It lets them confirm later that your result came from this phone."
      />
    </CodePage>
  );
}
