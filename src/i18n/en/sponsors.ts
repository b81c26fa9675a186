export const sponsors = {
  title: 'Sponsors',
  count_one: '1 sponsor',
  count_other: '{{count}} sponsors',
  tier: { platinum: 'Platinum', gold: 'Gold', silver: 'Silver' },
  tierSponsor: '{{tier}} sponsor',
  emptyTitle: 'No sponsors yet',
  emptyMessage: 'They will appear here as soon as they are announced.',
  about: 'About',
  exhibiting: 'On the show floor',
  viewExhibitor: 'View exhibitor',
  missingTitle: 'Sponsor not found',
  missingMessage: 'They are no longer sponsoring this event.',
} as const;
