import { Progress } from 'antd';
import type { ReactElement } from 'react';

import { formatPercent } from '@admin/utils/format';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  return <Progress aria-label={label} percent={percent} status="active" format={formatPercent} />;
}
