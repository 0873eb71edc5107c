import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('legal', {
  terms: 'Terms of use',
  'license.title': 'Using Trimheight',
  'license.text':
    'You may use Trimheight for personal and professional work on any device signed in to your store account. The standard licence terms of the App Store or Google Play also apply.',
  'trial.title': 'Free trial',
  'trial.text':
    'Everything is unlocked for 14 days from the first launch. The trial needs no account or payment method, and never turns into a subscription by itself.',
  'renewal.title': 'Subscription and renewal',
  'renewal.text':
    'A subscription is monthly or yearly. Your store account is charged when you confirm, and again for each new period unless you cancel at least 24 hours before the current one ends. You cancel, change plan and ask for refunds in your store account. Deleting the app does not cancel.',
  'expiry.title': 'When it ends',
  'expiry.text':
    'Creating and live output are locked. What you made stays yours: you can still view, export and sync it, and the calculators and receive-only tools keep working.',
  'safety.title': 'Working on a live rig',
  'safety.text':
    'Trimheight can control real equipment. Never use it for pyrotechnics, hoists, lasers, emergency lighting or anything else where a lost or wrong signal could hurt someone. Weights, loads and photometric results are planning aids: check them against the manufacturer’s data.',
  'warranty.title': 'Warranty',
  'warranty.text':
    'Trimheight is provided as it is, with no warranty beyond what the law requires. Keep exported copies of work that you can’t afford to lose. Nothing here limits your statutory rights.',

  privacy: 'Privacy',
  'collection.title': 'We collect nothing',
  'collection.text':
    'Trimheight has no server, account, advertising or analytics. Your shows, plots, scouts and files are kept on this device, and in its backups if you use them.',
  'sync.title': 'Sync',
  'sync.text':
    'Sync is off until you turn it on. It then copies your documents, their files and this device’s name to a private area of your own iCloud or Google Drive, which we can’t read. Passwords and your subscription are never synced.',
  'gdtf.title': 'GDTF Share',
  'gdtf.text':
    'If you sign in to GDTF Share, your sign-in details and downloads go directly between this device and gdtf-share.com, under that service’s privacy policy. What keeps you signed in is stored in this device’s keychain.',
  'sensors.title': 'Camera, microphone and network',
  'sensors.text':
    'Each is used only while you use a tool that needs it. Voice memos are transcribed on the device. What the network tools hear stays here, apart from the device list when sync is on.',
  'payment.title': 'Payment',
  'payment.text':
    'Apple or Google handles payment. The app learns only the state of your subscription, never your name or card.',
  'erasure.title': 'Deleting your data',
  'erasure.text':
    'Deleted items are erased after 30 days, or at once from Recently Deleted. Removing the app erases its documents from this device. To erase synced copies, turn sync off on every device, then delete Trimheight’s data in your iCloud or Google Drive storage settings.',
});
