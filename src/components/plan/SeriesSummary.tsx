import { useSeriesSummary } from '../../hooks/plan/useSeriesSummary';
import { Banner } from '../ui/Banner';

export function SeriesSummary({ dates }: { dates: string[] }) {
  const summary = useSeriesSummary(dates);
  return summary && <Banner tone="primary" icon="repeat" message={summary} />;
}
