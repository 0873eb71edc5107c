import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('output', {
  output: 'Output',
  off: 'Output is off',
  listening: 'Listening first…',
  live: 'Output is live',
  blackoutTitle: '{title} · Blackout',
  masterTitle: '{title} · Master {level, number, percent}',
  universes: '{count, plural, one {Universe} other {Universes}} {list}',
  nothingTouched: 'No levels yet',
  priority: 'Priority {priority}',
  toNodes: 'Discovered nodes',
  toBroadcast: 'Broadcast',
  artNetUniverses: 'Art-Net {list}',
  pendingNote: '{universes}: listening before sending',
  declinedNote: '{universes} held back',
  review: 'Review',
  unreachableNote:
    '{universes}: no Art-Net node found, so nothing is sent. Check the output settings.',
  sharedNote: 'Also sending: {names}',
  commandNote: 'Sending “{name}”…',
  offlineOutcome: 'Nothing is sent until you turn output on.',
  screenLeft: 'Output stopped when you left this screen.',
  networkLost: 'Output stopped because the show network was lost.',
  failed: 'Output stopped because the network refused it. {reason}',

  conflictTitle: 'Something else is sending',
  sendAnyway: 'Send anyway',
  sourceDetails: '{address} · {protocol} · {universes}',
  overridesUniverse:
    'At priority {priority} you take over the whole universe. Every channel you haven’t set goes to zero.',
  overridesControlledSlots:
    'At priority {priority} you take over the channels you control. On a node that ignores per-address priority, every other channel goes to zero.',
  highestLevelWins:
    'The higher level wins on each channel. You can’t dim what it has up, and colours and positions may come out wrong.',
  isOverridden:
    'It outranks your priority {priority}, so the stage won’t change. If it stops, your levels take over.',
  dependsOnSlot:
    'It sets a priority for each channel. At {priority} you may take over some channels and be ignored on others.',
  otherIsOutranked:
    'A higher-priority source outranks it, so it has no effect on the stage for now.',
  dependsOnNode:
    'It uses the other protocol. A node that accepts both may merge the two or switch to you.',

  leaveTitle: 'Stop output and leave?',
  leaveMessage:
    'Leaving ends the stream. Each node then holds its last levels, fades out or follows another console, as it is set up to.',
  leave: 'Stop and leave',
  release: 'Release',
  releaseTitle: 'Release the rig?',
  releaseMessage:
    'Everything you have up goes out, your levels are cleared and output stops.',
  blackout: 'Blackout',
  endBlackout: 'End blackout',
  lockedWhileLive:
    'Your subscription has ended. Output carries on, but nothing new can be recorded.',
  stopFirst: 'Turn output off first. Exporting leaves this screen.',

  settings: 'Output settings',
  restartNote:
    'Saving stops output, listens again for a few seconds, and restarts it.',
  protocol: 'Protocol',
  sendTo: 'Send to',
  multicast: 'Multicast',
  unicast: 'One address',
  nodes: 'Nodes',
  artNetHint:
    'Nodes sends each universe to the nodes that answer for it. Universe 1 is Art-Net {firstUniverse}.',
  address: 'IP address',
  addressInvalid: 'Use an IP address, such as 10.101.50.21',
  priorityLabel: 'Priority',
  priorityHint: '0 to 200. The highest wins, and most consoles use 100.',
  slotPriority: 'Per-address priority',
  slotPriorityHint:
    'Claims only the channels you control. Some nodes ignore it and give you the whole universe.',
  sourceName: 'Source name',
  defaultSourceName: 'Trimheight ({deviceName})',
});
