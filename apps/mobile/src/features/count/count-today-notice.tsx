import { compareText, formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { ReactNode } from 'react';
import { useBinsToCount } from '@/data/hooks/use-bins-to-count';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { CountForm } from './use-count-form';

export function CountTodayNotice({ form }: { form: CountForm }): ReactNode {
  const views = useBinsToCount(form.location.id);
  if (views.length === 0) return null;
  return (
    <Notice
      tone="accent"
      title="Count these today"
      message={views
        .map(({ bin, product }) => joinDetails(bin.code, product.name))
        .sort(compareText)
        .join('\n')}
    >
      <Button
        label={`Start today's ${formatCount(views.length, 'bin')}`}
        variant="secondary"
        onPress={() => form.startWithBins(views.map(({ bin }) => bin))}
      />
    </Notice>
  );
}
