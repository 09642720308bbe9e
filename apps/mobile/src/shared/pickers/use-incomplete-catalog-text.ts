import { useCatalogPercent } from '@/data/hooks/use-client';

/** Returns what to say in place of "not found" while the catalog is still arriving. */
export function useIncompleteCatalogText(): { title: string; message: string } | undefined {
  const percent = useCatalogPercent();
  if (percent === undefined) return undefined;
  return {
    title: 'Not on this device yet',
    message: `${percent}% of the catalog has arrived, so it may still come. Add it only if you cannot wait.`,
  };
}
