import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('subscription', {
  title: 'Subscription',
  paywallTitle: 'Plans',
  headline: 'The whole rig in your pocket',
  expiredLead:
    'Your trial or subscription has ended. Everything you made can still be viewed and exported.',
  'output.title': 'Live output',
  'output.text': 'Console, cues and timecode generation',
  'documents.title': 'Shows, plots and scouts',
  'documents.text': 'Create and import as many as you need',
  'offline.title': 'Works with no signal',
  'offline.text': 'No account, and no lock-out in a basement',
  alwaysFree:
    'Viewing, export, sync, the calculators and the receive-only network tools never need a subscription.',
  plan: 'Plan',
  yearly: 'Yearly',
  monthly: 'Monthly',
  'yearly.price': '{price} a year',
  'monthly.price': '{price} a month',
  saving: 'Save {percent}%',
  subscribe: 'Subscribe',
  subscribeFor: 'Subscribe for {price}',
  loadingPrices: 'Getting prices from the store',
  restore: 'Restore purchases',
  terms: 'Terms of use',
  privacy: 'Privacy',
  appStore: 'App Store',
  googlePlay: 'Google Play',
  renewalTerms:
    'Your {store} account is charged when you confirm. The subscription renews automatically at the price shown unless you cancel in your {store} account at least 24 hours before the period ends.',
  'unreachable.title': "Couldn't reach the store",
  'unreachable.text':
    'Your access hasn’t changed. Try again when you have an internet connection.',
  'pending.title': 'Waiting for approval',
  'pending.text':
    'The store hasn’t confirmed the payment yet. Everything unlocks as soon as it does.',
  'refused.title': 'The store refused the purchase',
  'refused.text':
    'Check the payment method and purchase restrictions of your store account, then try again.',
  'nothingToRestore.title': 'No subscription found',
  'nothingToRestore.text':
    'Check that this device is signed in to the store account that subscribed.',
  purchased: 'You’re subscribed. Everything is unlocked.',
  restored: 'Subscription restored',
  trialEnds: 'Everything is unlocked until {date, date, long}.',
  trialStarted: 'Everything is unlocked.',
  renews: 'Renews on or about {date, date, long}.',
  doesNotRenew: 'Renewal is off. You keep access until the paid period ends.',
  locked: 'Creating and live output are locked until you subscribe.',
  seePlans: 'See plans',
  manage: 'Manage subscription',
  manageHint: 'Change plan or cancel in your {store} account',
});
