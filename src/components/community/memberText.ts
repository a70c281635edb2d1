import type { TFunction } from 'i18next';
import type { MemberSummary } from '../../generated/api';

/** A member who skipped onboarding has no name. */
export function getMemberName(member: MemberSummary | null, t: TFunction): string {
  return member?.displayName || t('community.unnamedMember');
}

/** Such as "Coordinator · Londrina, PR". The ordinary role goes without saying. */
export function describeMember({ role, region }: MemberSummary, t: TFunction): string {
  return [role !== 'member' && t(`community.roles.${role}`), region].filter(Boolean).join(' · ');
}
