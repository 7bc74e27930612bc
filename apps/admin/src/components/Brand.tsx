import type { ReactElement } from 'react';

import mascotUrl from '@admin/assets/mascot.svg';

export function Brand({ size }: { size: number }): ReactElement {
  return (
    <div className="brand">
      <img src={mascotUrl} alt="" width={size} height={size} />
      <span>
        Akılda <small>Yönetim</small>
      </span>
    </div>
  );
}
