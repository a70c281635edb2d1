import { NotFoundState } from './ui/EmptyState';
import { StackHeader } from './ui/Header';
import { ScrollScreen } from './ui/Screen';

/** For a screen whose entity was deleted, here or on another device. */
export function NotFoundScreen({ title }: { title: string }) {
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <NotFoundState />
    </ScrollScreen>
  );
}
