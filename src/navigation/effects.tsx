import { RealtimeListener } from '../components/notifications/RealtimeListener';
import { useAccountUpload } from '../hooks/auth/useAccountUpload';
import { usePlanCheck } from '../hooks/auth/usePlanCheck';
import { useForeground } from '../hooks/useForeground';
import { useRuntime } from '../hooks/useRuntime';

/** Mounted while an account is signed in. */
export function SessionEffects() {
  usePlanCheck();
  useForeground(useRuntime().sync.synchronize);
  return null;
}

/** Mounted, above every screen, while the account can reach Home. */
export function MemberEffects() {
  useAccountUpload();
  return <RealtimeListener />;
}
