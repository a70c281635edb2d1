import Ionicons from '@expo/vector-icons/Ionicons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { brandColors, lightColors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A white pill for the navy card, the same in both themes. */
export function ExportPdfButton({ childId }: { childId: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <Touchable
      aria-label={t('pdfExport.title')}
      onPress={() => navigation.navigate('PdfExport', { childId })}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Ionicons aria-hidden name="document-text-outline" size={16} style={styles.content} />
        <Text variant="metadata" weight="semibold" style={styles.content}>
          {t(isCompact ? 'pdfExport.shortTitle' : 'pdfExport.title')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 32,
    paddingHorizontal: 12,
    borderRadius: radii.round,
    backgroundColor: brandColors.text,
  },
  content: { color: lightColors.primary },
});
