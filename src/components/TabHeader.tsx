import type { ReactNode } from 'react';
import { AssistantButton } from './assistant/AssistantButton';
import { NotificationsButton } from './notifications/NotificationsButton';
import { LargeHeader } from './ui/Header';

/** The header of each tab: its own `actions`, then the assistant and notifications. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  return (
    <LargeHeader
      title={title}
      actions={
        <>
          {actions}
          <AssistantButton />
          <NotificationsButton />
        </>
      }
    />
  );
}
