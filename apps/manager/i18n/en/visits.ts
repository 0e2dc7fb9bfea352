export const visits = {
  verdict: {
    verified: 'Verified',
    unverified: 'Unverified',
    ongoing: 'Ongoing',
    locationUnknown: 'Location unknown',
    stillThere: 'ongoing',
    tooFar: 'Too far: never within {{radius}} of the customer.',
    tooShort: 'Too short: under {{minimum}}.',
    noGps: 'No usable GPS position during the visit.',
    noPin: 'The customer has no map pin, so this visit can’t be verified.',
    customerDeleted: 'The customer had no map pin.',
    inRadius: 'Only {{duration}} of it within {{radius}}.',
  },
} as const;
