import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MissedScan } from '../domain/scanOutcome';

export type RouteParams = {
  Home: undefined;
  TeamScanner: undefined;
  ControlPointScanner: undefined;
  /** `refusedScan` is set if the clock check refused a read. */
  ClockBlocked: { refusedScan: MissedScan } | undefined;
  Passages: undefined;
  PublicKey: undefined;
  Result: undefined;
  NewRace: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
