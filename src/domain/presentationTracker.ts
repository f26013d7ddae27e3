const PRESENTATION_TIMEOUT_MS = 1_000;

/**
 * The camera reports a code on every frame. A presentation is one run of such frames; it ends
 * when its text has been unseen for `PRESENTATION_TIMEOUT_MS`.
 */
export class PresentationTracker {
  private readonly lastSeenByText = new Map<string, number>();

  /** Extends the open presentation of `text`. Returns false if there is none. */
  extendPresentation(text: string, uptimeMs: number): boolean {
    for (const [openText, lastSeenMs] of this.lastSeenByText) {
      if (uptimeMs - lastSeenMs >= PRESENTATION_TIMEOUT_MS) this.lastSeenByText.delete(openText);
    }
    if (!this.lastSeenByText.has(text)) return false;
    this.lastSeenByText.set(text, uptimeMs);
    return true;
  }

  startPresentation(text: string, uptimeMs: number): void {
    this.lastSeenByText.set(text, uptimeMs);
  }

  endPresentations(): void {
    this.lastSeenByText.clear();
  }
}
