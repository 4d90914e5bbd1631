import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';

export function NoMatches() {
  return (
    <EmptyState
      picture={<EmptyArt kind="search" />}
      title="Nothing found"
      message="Try fewer words, or just part of one."
    />
  );
}
