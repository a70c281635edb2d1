import { useTranslation } from 'react-i18next';
import { useOpenLegalDocument } from '../../hooks/auth/useOpenLegalDocument';
import { Row } from '../ui/Stack';
import { TextLink } from '../ui/TextLink';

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
