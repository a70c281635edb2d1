import type { ToneName } from '../../config/colors';
import type { NotificationType } from '../../generated/api';
import type { IconName } from '../ui/Icon';

export const NOTIFICATION_APPEARANCES: Record<
  NotificationType,
  { icon: IconName; tone: ToneName }
> = {
  like: { icon: 'heart', tone: 'art' },
  comment: { icon: 'chatbubble', tone: 'primary' },
  reply: { icon: 'chatbubbles', tone: 'math' },
  message: { icon: 'mail', tone: 'primary' },
  villa: { icon: 'home', tone: 'science' },
  support: { icon: 'help-buoy', tone: 'geography' },
  achievement: { icon: 'trophy', tone: 'history' },
};
