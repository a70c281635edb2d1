export function AchievementsRow() {
  return null;
}
