export const en = {
  languageName: 'English',
  languageLabel: 'Language',
  contact: 'Contact',
  privacy: {
    title: 'Privacy policy',
    sections: {
      device: {
        heading: 'Your diary stays on your phone',
        body: 'You can check foods and keep your diary without an account. Your diary is stored on your phone, and in your phone’s own backup if you use one.',
      },
      account: {
        heading: 'If you turn on sync',
        body: 'We store your email address or your Apple sign-in identifier. With your consent, we also store your diary, including flares, medicines, foods and lab results. This is health data. We use it only to keep your devices up to date. It is not end-to-end encrypted.',
      },
      purchases: {
        heading: 'Purchases',
        body: 'Apple or Google handles your payment. We store the purchase identifier, the plan and its end date, and check them with the store. We never see your card details.',
      },
      photos: {
        heading: 'Photos',
        body: 'A photo you scan is sent to our server, analysed and discarded. We don’t keep it or use it for training. Barcodes are read on your phone by Google’s ML Kit, which sends Google device information, usage diagnostics and an installation identifier.',
      },
      logs: {
        heading: 'Security logs',
        body: 'Our logs record requests and when accounts are created or deleted. They contain no email addresses, photos or diary entries. We use your IP address to limit abuse.',
      },
      sharing: {
        heading: 'Sharing',
        body: 'We show no ads, don’t track you and don’t sell your data. Our hosting and email providers process data only to run the service.',
      },
      retention: {
        heading: 'How long we keep data',
        body: 'We keep your data until you delete it. Deletion takes effect at once. Copies in backups remain until those backups expire, and are deleted again if a backup is restored. Purchase records remain, with no link to a deleted account.',
      },
      rights: {
        heading: 'Your choices',
        body: 'In Settings you can export or delete your data, or delete your account. Sign out to stop syncing. You can withdraw your consent at any time, and you can complain to your data protection authority.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    sections: {
      education: {
        heading: 'For education only',
        body: 'This app gives no medical advice, diagnosis or treatment. Talk to your doctor before changing your diet or medicines. Fever or chills with a hot, swollen joint need urgent care.',
      },
      accuracy: {
        heading: 'Results are estimates',
        body: 'Purine values come from published tables, and real foods vary. Scans can be wrong, and must not be used to check for allergens. A trigger pattern doesn’t prove a cause.',
      },
      subscription: {
        heading: 'Premium',
        body: 'Premium is a monthly or yearly subscription, charged by the App Store or Google Play at the price shown before you buy. It renews automatically unless you cancel in your store account at least 24 hours before the period ends. The store handles refunds. Your diary is kept when Premium ends.',
      },
      account: {
        heading: 'Your account and data',
        body: 'Your diary belongs to you. Keep your sign-in codes private. Don’t overload the service or try to reach other people’s data. Daily limits apply to scans.',
      },
      liability: {
        heading: 'Availability and liability',
        body: 'Sync and scanning may sometimes be unavailable. As far as the law allows, the app is provided as is. Your legal rights as a consumer are not affected.',
      },
    },
  },
  deleteAccount: {
    title: 'Delete your account',
    introduction:
      'This permanently deletes your account and your synced diary from our server. The diary on your phone stays until you choose “Delete all data” in Settings.',
    subscriptionNotice:
      'Deleting your account doesn’t cancel a subscription. Cancel it in the App Store or Google Play.',
    appleNotice:
      'If you signed in with Apple, delete your account in the app, under Settings → Account.',
    emailLabel: 'Email address',
    sendCode: 'Send me a code',
    codeSent: 'We sent an 8-digit code to:',
    codeLabel: 'Code',
    confirm: 'Delete my account permanently',
    restart: 'Ask for a new code',
    deleted: 'Your account and your synced diary have been deleted.',
    noAccount: 'There is no account with this email address.',
    errors: {
      invalidEmail: 'Check the email address.',
      invalidCode: 'This code is wrong or has expired. Check it, or ask for a new one.',
      rateLimited: 'Too many attempts. Try again later.',
      unavailable: 'That didn’t work. Try again in a few minutes.',
    },
  },
};

export type PageTexts = typeof en;
