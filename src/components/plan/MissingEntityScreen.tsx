import { NotFoundState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Header';
import { ScrollScreen } from '../ui/Screen';

/** For a screen whose unit, lesson or item was deleted, here or on another device. */
export function MissingEntityScreen({ title }: { title: string }) {
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <NotFoundState />
    </ScrollScreen>
  );
}
