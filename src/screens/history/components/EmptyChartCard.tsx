import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';

type EmptyChartCardProps = { icon: LucideIcon; title: string; message: string };

export function EmptyChartCard(props: EmptyChartCardProps): ReactElement {
  return (
    <Card className="py-3">
      <EmptyState {...props} />
    </Card>
  );
}
