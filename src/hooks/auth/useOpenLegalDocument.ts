import { Linking } from 'react-native';
import { useGetPublisherInfoQuery } from '../../generated/api';
import { useAction } from '../useAction';

/** Returns the action that opens one of the publisher's documents in the browser. */
export function useOpenLegalDocument() {
  const { data, refetch } = useGetPublisherInfoQuery();
  const [openDocument] = useAction(async (urlName: 'termsUrl' | 'privacyUrl') => {
    const publisher = data ?? (await refetch().unwrap());
    await Linking.openURL(publisher[urlName]);
  });
  return openDocument;
}
