import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccountMutation } from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { RegionSheet } from '../regions/RegionSheet';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { VillaIllustration } from './VillaIllustration';

/** For a member with neither a position nor a region to search from. */
export function RegionPrompt({ onUseLocation }: { onUseLocation?: () => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [updateAccount] = useUpdateAccountMutation();
  const [saveRegion, isSaving] = useAction((regionId: string) =>
    updateAccount({ accountUpdate: { regionId } }).unwrap(),
  );
  return (
    <EmptyState
      illustration={<VillaIllustration />}
      title={t('villas.noRegion.title')}
      message={t(onUseLocation ? 'villas.noRegion.locationMessage' : 'villas.noRegion.message')}
    >
      <Button
        label={t('regions.placeholder')}
        onPress={() => setIsOpen(true)}
        isLoading={isSaving}
      />
      {onUseLocation && (
        <Button
          variant="secondary"
          icon="navigate"
          label={t('villas.location.use')}
          onPress={onUseLocation}
        />
      )}
      <RegionSheet
        isOpen={isOpen}
        onSelect={(region) => saveRegion(region.id)}
        onClose={() => setIsOpen(false)}
      />
    </EmptyState>
  );
}
