import type { Team } from '../../src/domain/race';

export interface Scenario {
  title: string;
  /** Null for a fresh install. */
  team: Team | null;
  pcIds: string[];
  isFinished?: boolean;
}

const RED_FOXES = { teamId: '001', teamName: 'Red Foxes' };
const LONG_TEAM_ID = 'EXPEDITION-MIXED-ELITE-2027-WAVE-B-00412';
const LONG_PC_ID = 'Upper Blackwater reservoir north outflow';
const LONG_NAME = 'The Northumberland Fell Runners and Midnight Orienteers Club';

export const SCENARIOS: Record<string, Scenario> = {
  empty: { title: 'Fresh install', team: null, pcIds: [] },
  registered: { title: 'Registered, 0 passages', team: RED_FOXES, pcIds: [] },
  ...buildCountScenarios([1, 3, 15, 150, 1500]),
  overnight: {
    title: 'Named control points',
    team: RED_FOXES,
    pcIds: ['Start', 'PC 01', 'PC 02', 'River crossing', 'PC 04', 'PC 05', 'PC 04', 'PC 06'],
  },
  'long-names': {
    title: '60-character name, 40-character ids',
    team: { teamId: LONG_TEAM_ID, teamName: LONG_NAME },
    pcIds: ['PC 01', 'W'.repeat(40), LONG_PC_ID],
  },
  'longest-name': {
    title: '500-character name',
    team: { teamId: '412', teamName: `${LONG_NAME} `.repeat(9).slice(0, 500) },
    pcIds: ['PC 01'],
  },
  international: {
    title: 'Accents and emoji',
    team: { teamId: 'Ż-7', teamName: 'Equipe São João 🦊' },
    pcIds: ['Río 2', 'Przełęcz', '⛰️ Cume'],
  },
  'right-to-left': {
    title: 'Right-to-left names',
    team: { teamId: '27', teamName: 'ثعالب الصحراء' },
    pcIds: ['PC 01', 'נחל עמוד', 'الوادي 3'],
  },
  'oversized-id': {
    title: 'Team id too long for a verification code',
    team: { teamId: 'é'.repeat(900), teamName: 'Red Foxes' },
    pcIds: [],
  },
};

function buildCountScenarios(passageCounts: number[]): Record<string, Scenario> {
  const scenarios: Record<string, Scenario> = {};
  for (const count of passageCounts) {
    const pcIds = Array.from({ length: count }, (_, index) => {
      return `PC ${String(index + 1).padStart(2, '0')}`;
    });
    const race = { team: RED_FOXES, pcIds };
    scenarios[`passages-${count}`] = { ...race, title: `Racing, passages: ${count}` };
    scenarios[`finished-${count}`] = {
      ...race,
      title: `Finished, passages: ${count}`,
      isFinished: true,
    };
  }
  return scenarios;
}
