import { useAppSelector } from '../../hooks/useStore';
import { selectAllChildren } from '../../store/entitySelectors';
import { Avatar, getAvatarTone } from '../ui/Avatar';

interface ChildAvatarProps {
  child: { id: string; name: string };
  size?: number;
}

/** Siblings get different tones, in the order in which they were added. */
export function ChildAvatar({ child, size = 24 }: ChildAvatarProps) {
  const index = useAppSelector((state) =>
    selectAllChildren(state).findIndex(({ id }) => id === child.id),
  );
  return <Avatar name={child.name} size={size} tone={getAvatarTone(index)} initialCount={1} />;
}
