import { useTranslation } from 'react-i18next';
import { useListGroupsQuery, type Group } from '../../generated/api';
import { resolveLanguage } from '../../i18n';

export interface LocalizedGroup extends Omit<Group, 'name' | 'description'> {
  name: string;
  description: string;
}

/** The groups, worded in the reader's language. */
export function useGroups() {
  const language = resolveLanguage(useTranslation().i18n.language);
  const { data, error, refetch } = useListGroupsQuery();
  const groups: LocalizedGroup[] | undefined = data?.items.map((group) => ({
    ...group,
    name: group.name[language],
    description: group.description[language],
  }));
  return { groups, error, refetch };
}

export function useGroup(groupId: string | null | undefined): LocalizedGroup | undefined {
  return useGroups().groups?.find(({ id }) => id === groupId);
}
