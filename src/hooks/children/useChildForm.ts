import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { buildCreation, buildUpdate } from '../../domain/changes';
import { childFormSchema } from '../../domain/children';
import type { Fields } from '../../domain/entities';
import type { Child } from '../../generated/api';
import { useRuntime } from '../useRuntime';

export function useChildForm(child: Child | undefined) {
  const { sync } = useRuntime();
  // Edits are compared with the child as opened, so a change pulled meanwhile is not overwritten.
  const [original] = useState(child);
  const form = useForm({
    resolver: zodResolver(childFormSchema),
    defaultValues: {
      name: original?.name ?? '',
      birthDate: original?.birthDate ?? null,
      stage: original?.stage ?? null,
      learningStyle: original?.learningStyle ?? '',
      interests: original?.interests.join(', ') ?? '',
    },
  });

  async function saveChild(fields: Fields<'children'>): Promise<void> {
    await sync.saveChanges([
      original ? buildUpdate('children', original, fields) : buildCreation('children', fields),
    ]);
  }

  return { form, saveChild };
}
