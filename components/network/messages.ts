import {defineScopedMessages} from '../../helpers/intl';

export const networkMessages = defineScopedMessages('network', {
  secondsAgo: '{seconds, plural, =0 {now} other {−# s}}',
  wifi: 'Wi-Fi',
  ethernet: 'Ethernet',
  sacnUniverse: 'sACN universe {universe}',
  artnetUniverse:
    'Art-Net {universe}{showUniverse, plural, =0 {} other { (universe {showUniverse})}}',
  activeUniverses: 'Active universes',
  announcedBy: 'Announced by {senders}',
  'failure.bind': 'Can’t listen on port {port}',
  'failure.join': 'Can’t join multicast',
  'failure.closed': 'The connection dropped',
  failureMessage: 'Trying again. The phone says: {reason}',
  limitReached:
    'Too many to list. Trimheight follows up to {maxCount, number} devices or sources, and {maxPerUniverse} sources on one universe.',
});
