export function VotingTile(): null {
  return null;
}
