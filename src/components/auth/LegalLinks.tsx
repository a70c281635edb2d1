import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useGetPublisherInfoQuery } from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { Row } from '../ui/Stack';
import { TextLink } from '../ui/TextLink';

/** Returns the action that opens one of the publisher's documents in the browser. */
export function useOpenLegalDocument() {
  const { data, refetch } = useGetPublisherInfoQuery();
  const [openDocument] = useAction(async (urlName: 'termsUrl' | 'privacyUrl') => {
    const publisher = data ?? (await refetch().unwrap());
    await Linking.openURL(publisher[urlName]);
  });
  return openDocument;
}

export function LegalLinks() {
  const { t } = useTranslation();
  const openDocument = useOpenLegalDocument();
  return (
    <Row gap={20} justify="center" wraps>
      <TextLink label={t('auth.terms')} onPress={() => openDocument('termsUrl')} />
      <TextLink label={t('auth.privacy')} onPress={() => openDocument('privacyUrl')} />
    </Row>
  );
}
