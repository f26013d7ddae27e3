import type { ReactElement } from 'react';

import type { Notice } from '../results/notices';

import { ToneIcon } from './ToneIcon';

export function NoticeBanner({ notice }: { notice: Notice | null }): ReactElement {
  return (
    <div role="status" aria-label="Latest read">
      {notice && (
        <div className={`notice ${notice.tone}`}>
          <p className="notice-label">
            <ToneIcon tone={notice.tone} />
            {notice.label}
          </p>
          <p className="notice-title">{notice.title}</p>
          <p>{notice.detail}</p>
        </div>
      )}
    </div>
  );
}
