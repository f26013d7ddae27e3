import type { ReactElement } from 'react';

import { RegisterDialog } from '../../components/scanner/RegisterDialog';
import { ScannerView } from '../../components/scanner/ScannerView';
import { useServices } from '../../contexts/ServicesContext';
import type { ClockSample } from '../../domain/clock';
import type { Team } from '../../domain/race';
import type { ScanResult } from '../../domain/scanCode';
import { useScanner } from '../../hooks/useScanner';
import type { ScreenProps } from '../../navigation/routes';
import { bannerColors } from '../../theme/palettes';

interface TeamScan {
  team: Team;
  sample: ClockSample;
}

export function TeamScannerScreen({ navigation }: ScreenProps<'TeamScanner'>): ReactElement {
  const { raceService, haptics, logError } = useServices();
  const scanner = useScanner<TeamScan>(handleCode);
  const teamScan = scanner.state.phase === 'paused' ? scanner.state.result : null;

  function handleCode(code: ScanResult, sample: ClockSample): void {
    if (code.kind === 'team') scanner.dispatch({ type: 'pause', result: { team: code, sample } });
    else scanner.dispatch({ type: 'reject', reason: 'notTeamCode' });
  }

  async function registerTeam({ team, sample }: TeamScan): Promise<void> {
    await raceService.registerTeam(team, sample);
    haptics.playPattern('success').catch(logError);
    navigation.goBack();
  }

  return (
    <>
      <ScannerView
        title="Scan team code"
        scanner={scanner}
        frameColor={teamScan ? bannerColors.success.frame : undefined}
        isCovered={teamScan !== null}
      />
      {teamScan && (
        <RegisterDialog
          team={teamScan.team}
          onConfirm={() => registerTeam(teamScan)}
          onCancel={() => scanner.dispatch({ type: 'resume' })}
        />
      )}
    </>
  );
}
