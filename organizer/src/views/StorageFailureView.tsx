import type { ReactElement } from 'react';
import { IoAlertCircleOutline } from 'react-icons/io5';

import { PageHeader } from '../components/PageHeader';

export function StorageFailureView(): ReactElement {
  return (
    <>
      <PageHeader />
      <main className="empty" role="alert">
        <span className="tile error">
          <IoAlertCircleOutline aria-hidden />
        </span>
        <h2>Could not open the event</h2>
        <p className="supporting">
          Nothing has been deleted. Allow this page to store data, free some disk space, and use the
          newest copy of this file.
        </p>
        <button className="primary" onClick={() => location.reload()}>
          Try again
        </button>
      </main>
    </>
  );
}
