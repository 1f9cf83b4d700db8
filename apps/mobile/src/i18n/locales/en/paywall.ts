export const paywall = {
  title: 'Premium',
  intro: 'Checking foods is always free. Premium adds:',
  features: {
    scan: 'Camera scan of meals and labels',
    insights: 'Your possible triggers',
    report: 'PDF report for your doctor',
    history: 'History older than 30 days',
    sync: 'Sync across your devices',
  },
  insightsRequirement: 'Needs 14 logged days and two flares.',
  plan: 'Plan',
  plans: {
    premium_monthly: 'Monthly',
    premium_yearly: 'Yearly',
  },
  prices: {
    premium_monthly: '{{price}} per month',
    premium_yearly: '{{price}} per year',
  },
  subscribe: 'Subscribe for {{price}}',
  loadingPrices: 'Loading prices…',
  storeUnavailable: 'The store could not be reached. Check your connection and try again.',
  disclosure:
    'Payment is charged to your {{store}} account. The subscription renews automatically for the same period and price unless you cancel at least 24 hours before it ends. Cancel any time in your {{store}} subscription settings.',
  restore: 'Restore purchases',
  signIn: 'Already subscribed? Sign in',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  linkFailed: 'The page could not be opened.',
  active: 'Premium is active.',
  manage: 'Manage subscription',
  continue: 'Continue',
  outcomes: {
    failed: 'The purchase did not go through. Try again, or restore it if you have already paid.',
    pending: 'Your payment is pending. Premium starts when the store confirms it.',
    unverified:
      'We could not confirm your purchase yet. Do not buy again: the app checks it each time you open it.',
    nothingToRestore: 'No active subscription was found for this store account.',
    restoreFailed: 'Your purchases could not be restored. Check your connection and try again.',
  },
};
