import { formatEmbeddedText, formatLocalTime } from '../../domain/formatting';
import type { BannerOutcome } from '../../domain/scanOutcome';
import type { Tone } from '../../theme/palettes';
import { SAVE_FAILED_MESSAGE } from '../ui/Callout';
import type { GlyphName } from '../ui/Glyph';

interface OutcomeContent {
  /** Selects both the colours and the haptic pattern. */
  tone: Tone;
  icon: GlyphName;
  label: string;
  /** Holds a line break, so that wrapping never separates "not" from "recorded". */
  title: string;
  detail?: string;
  passedChecks?: string[];
}

export function getOutcomeContent(outcome: BannerOutcome): OutcomeContent {
  switch (outcome.kind) {
    case 'recorded': {
      const { seq, pcId, readAt } = outcome.passage;
      return {
        tone: 'success',
        icon: 'checkmark-circle',
        label: `Passage ${seq}`,
        title: `${formatEmbeddedText(pcId)} recorded\nat ${formatLocalTime(readAt)}`,
      };
    }
    case 'duplicate': {
      const { seq, pcId, readAt } = outcome.passage;
      return {
        tone: 'warning',
        icon: 'checkmark-done-circle',
        label: `Passage ${seq}`,
        title: 'Already recorded',
        detail: `${formatEmbeddedText(pcId)} was saved at ${formatLocalTime(readAt)}.`,
      };
    }
    case 'testPassed':
      return {
        tone: 'info',
        icon: 'flask',
        label: `Test · ${formatLocalTime(outcome.readAt)}`,
        title: 'Test reading OK –\nnot recorded',
        passedChecks: ['The camera reads codes', 'The clock check passes', 'This phone can save'],
      };
    case 'saveFailed':
      return {
        tone: 'error',
        icon: 'close-circle',
        label: outcome.pcId === null ? 'Test failed' : 'Not recorded',
        title: SAVE_FAILED_MESSAGE.replace('– ', '–\n'),
        detail:
          outcome.pcId === null
            ? 'A real scan would not have been recorded. Free some space on this phone.'
            : `Stay at ${formatEmbeddedText(outcome.pcId)} and scan it again.`,
      };
  }
}

/** `pcId` is null for the Test code. */
export function describeMissedScan(pcId: string | null): string {
  return pcId === null
    ? 'Test failed: a real scan would not have been recorded.'
    : `${formatEmbeddedText(pcId)} was not recorded.`;
}
