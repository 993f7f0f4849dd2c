import { useState, type ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { formatInteger } from '@/src/sysex/quantities';

const INITIAL_PROBLEM_COUNT = 4;
const PAGE_PROBLEM_COUNT = 50;

interface ProblemBannerProps {
  kind: 'error' | 'warning';
  title?: string;
  problems: readonly string[];
}

export function ProblemBanner({ kind, title, problems }: ProblemBannerProps): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_PROBLEM_COUNT);
  if (problems.length === 0) return null;
  const showMore = {
    label: `Show more (${formatInteger(problems.length - visibleCount)})`,
    onPress: () => setVisibleCount(visibleCount + PAGE_PROBLEM_COUNT),
  };
  return (
    <Banner
      kind={kind}
      title={title}
      message={problems.slice(0, visibleCount).join('\n\n')}
      actions={problems.length > visibleCount ? [showMore] : []}
    />
  );
}
