import { StackActions, useNavigation } from '@react-navigation/native';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { logError } from '../domain/failures';
import { useRequiredContext } from '../hooks/useRuntime';
import { findTargetRoute, type TargetRoute } from './targetPaths';

/** `candeia://`, then a notification's target path: `candeia://tickets/ID`. */
const DEEP_LINK = /^candeia:\/\/+([^?#]*?)\/?([?#].*)?$/;

interface PendingLink {
  route: TargetRoute | undefined;
  clearRoute: () => void;
}

const PendingLinkContext = createContext<PendingLink | null>(null);

/** Holds the latest link, through sign-in and onboarding, until `useDeepLinkNavigation` runs. */
export function DeepLinkProvider({ children }: { children: ReactNode }) {
  const [route, setRoute] = useState<TargetRoute>();

  useEffect(() => {
    function receiveLink(url: string | null) {
      const match = url && DEEP_LINK.exec(url);
      if (match) setRoute(findTargetRoute(`/${match[1]}`));
    }
    Linking.getInitialURL().then(receiveLink, logError);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveLink(url));
    return () => subscription.remove();
  }, []);

  const pendingLink = useMemo(() => ({ route, clearRoute: () => setRoute(undefined) }), [route]);
  return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
}

/** Opens the pending link's screen over the current one, so that no open editor loses its text. */
export function useDeepLinkNavigation(): void {
  const navigation = useNavigation();
  const { route, clearRoute } = useRequiredContext(PendingLinkContext, 'PendingLinkContext');
  useEffect(() => {
    if (!route) return;
    navigation.dispatch(StackActions.push(route.name, route.params));
    clearRoute();
  }, [navigation, route, clearRoute]);
}
