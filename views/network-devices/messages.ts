import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('networkDevices', {
  title: 'Network Devices',
  offlineOutcome: 'Then scan for consoles and nodes.',
  offlineTitle: 'Connect to the show network',
  offlineMessage:
    'These are your saved devices. Join the rig’s Wi-Fi or plug in Ethernet to scan.',
  scan: 'Scan',
  stopScan: 'Stop',
  scanning: 'Scanning the network',
  pollFailedTitle: 'Can’t ask the nodes',
  pollFailed:
    'The ArtPoll wasn’t sent, so Art-Net nodes may be missing. The phone says: {reason}',
  sendToPlot: 'Send to Quick Plot',
  emptyTitle: 'See what’s on the network',
  emptyMessage:
    'Scan asks Art-Net nodes to answer and listens for sACN consoles. It changes nothing on the rig.',
  nothingTitle: 'Nothing answered',
  nothingMessage:
    'Check that this is the rig’s network, and that the phone’s address is in the same range as the nodes.',
  noMatchesTitle: 'No devices match',
  noMatchesMessage: 'The filters hide every device.',
  filter: 'Filter',
  filtered: 'Showing {shownCount, number} of {totalCount, number} devices',
  searchLabel: 'Name, address or notes',
  all: 'All',

  'group.online': 'Online · {count, number}',
  'group.offline': 'Not answering · {count, number}',
  'group.unscanned': 'Seen before · {count, number}',
  'group.manual': 'Added by hand · {count, number}',
  scannedAt: 'Scanned {time, time, short}',
  portCount: '{count, plural, one {# port} other {# ports}}',
  lastSeenAgo: 'Last seen {age}',
  justNow: 'just now',
  minutesAgo: '{count} min ago',
  hoursAgo: '{count} h ago',
  daysAgo: '{count, plural, one {yesterday} other {# days ago}}',
  otherSubnet: 'Other subnet',
  duplicateAddress: 'IP clash',
  forget: 'Forget',
  forgotten: 'Forgot “{name}”',
  'type.console': 'Console',
  'type.node': 'Node',
  'type.switch': 'Switch',
  'type.other': 'Other',
  'style.node': 'Node',
  'style.controller': 'Controller',
  'style.mediaServer': 'Media server',
  'style.router': 'Router',
  'style.backup': 'Backup',
  'style.configurationTool': 'Configuration tool',
  'style.visualizer': 'Visualiser',

  addDevice: 'Add device',
  addDeviceHint: 'For switches and anything else that doesn’t answer',
  editDevice: 'Edit device',
  exportSchedule: 'Export network schedule',
  schedule: 'Network schedule',
  scheduleSubject: 'Show network',
  scheduleCategory: 'Network diagrams',
  deviceCount: '{count, plural, one {# device} other {# devices}}',
  connection: 'This phone’s connection',
  interfaceDetail: '{name} · {address} · mask\u00a0{mask}',
  oneInterface: 'Connect both Wi-Fi and Ethernet to choose between them.',
  severalInterfaces: 'Every live tool uses the connection that you choose.',

  device: 'Device',
  name: 'Name',
  type: 'Type',
  ip: 'IP address',
  ipError: 'Use four numbers up to 255, such as 10.101.50.2',
  mac: 'MAC address',
  macError: 'Use 12 digits and letters, such as 00:1a:2b:3c:4d:5e',
  optional: 'Optional',
  protocol: 'Protocol',
  addressing: 'Addressing',
  dhcp: 'DHCP',
  staticAddress: 'Static',
  reportedName: 'Its own name',
  style: 'Art-Net style',
  firmware: 'Firmware',
  nodeReport: 'Node report',
  lastSeen: 'Last seen',
  neverSeen: 'Never',
  notes: 'Notes',
  openWebPage: 'Web page',
  ports: 'Ports',
  portsFooter: 'As the device last reported them. Tap one to see its levels.',
  'port.output': 'Port {portNumber}',
  'port.input': 'Port {portNumber} input',
  portActive: 'Data',
  portMerging: 'Merging',
  portIdle: 'No data',
  sends: 'Sends',
  outputs: 'Outputs',
  showMore: 'Show more',
  duplicateTitle: 'Listed twice?',
  duplicateMessage:
    '“{name}” at {ip}, last seen {age}, may be this same device. Combining keeps your edits and the latest address.',
  combine: 'Combine',
  combined: 'Combined as “{name}”',
});

export const rigCheckMessages = defineScopedMessages('rigCheck', {
  title: 'Rig Check',
  offlineOutcome: 'The check starts as soon as you’re on.',
  invitation: 'Compare {show} with what the network is doing',
  invitationNoShow: 'Look for clashes, ties and packet loss',
  checking: 'Checking the rig',
  checkingMessage:
    'Asking the nodes and listening to each universe. This takes at least ten seconds, and changes nothing on the rig.',
  checkAgain: 'Check again',
  warningCount: '{count, plural, one {# thing} other {# things}} to check',
  healthy: 'No problems found',
  incomplete: 'Only partly checked',
  nothingHeard: 'Nothing to check yet',
  nothingHeardMessage:
    'No console or node was heard. Check that this is the rig’s network.',
  coverage:
    'Heard {deviceCount, plural, one {# device} other {# devices}} at {time, time, short}',
  noShow:
    'There is no current show with a patch, so only the network itself was checked.',
  chooseShow: 'Choose show',
  withData: 'Data on {universes}',
  withoutData: 'No data on {universes}',
  notChecked: 'Not checked: {universes}',

  noData:
    '{device} has no data on {count, plural, one {universe} other {universes}} {universes}',
  noDataHint:
    'Fixtures are patched there, the node reports no output, and nothing is heard here. Check that the console sends it.',
  unchecked:
    'Could not check {count, plural, one {universe} other {universes}} {universes}',
  uncheckedHint:
    'Patched, but not heard here, and no node reports on it. The phone can’t hear unicast, so this may be fine.',
  idleOutputs:
    '{device} isn’t outputting {count, plural, one {universe} other {universes}} {universes}',
  idleOutputsHint:
    'The data is on the network, but this node reports no output. Check the port’s protocol, and the console’s unicast list.',
  idleNodes:
    '{count, plural, one {A node reports} other {# nodes report}} no output',
  idleNodesHint:
    'The data is on the network, and some nodes never report their output, so this may be fine. If fixtures are dark, check the protocol on {devices}.',
  'tie.sacn': '{sources} are tied at priority {priority}',
  'tie.sacnHint':
    'On sACN {universes} the higher level wins channel by channel, so neither has full control. Lower the priority of one.',
  'tie.artnet': '{sources} send the same Art-Net',
  'tie.artnetHint':
    'Art-Net has no priority, so nodes merge them on Art-Net {universes}. Stop one unless you mean to merge.',
  unpatchedPorts:
    '{device} has {count, plural, one {a port} other {# ports}} outside the patch',
  unpatchedPortsHint:
    'No fixture in the show is on {universes}. Check {count, plural, one {port} other {ports}} {ports}.',
  offByOne: '{protocol} numbering looks off by one',
  offByOneHint:
    '{devices} {count, plural, one {uses} other {use}} {protocol} {universes}, but the patch fits {expectedUniverses}. Art-Net often counts from 0 and sACN from 1. Check the {count, plural, one {device} other {devices}}, and the Art-Net numbering in Settings.',
  duplicateAddress: 'Two devices share {ip}',
  duplicateAddressHint:
    '{macs} answer from the same address, so data reaches only one at a time. Give each its own.',
  duplicateCid: 'One sACN identity at two addresses',
  duplicateCidHint:
    '{ips} send with the same CID, so nodes take them for one source and may drop packets. Look for a copied configuration, or a console connected twice.',
  otherSubnet: '{device} is on another subnet',
  otherSubnetHint:
    'It is at {ip}, outside this phone’s {subnet}. Unicast from this range may not reach it.',
  phoneSubnet: 'This phone is outside the rig’s subnet',
  phoneSubnetHint:
    'It is {subnet}, and every device is elsewhere, such as {ip}. Nodes may not answer until you give it an address in the rig’s range.',
  packetLoss:
    '{lostFraction, number, percent} of packets from {source} were lost',
  'packetLossHint.wifi':
    'The phone’s own Wi-Fi link may be the cause. Check again on Ethernet before you blame the rig.',
  'packetLossHint.ethernet':
    'They went missing between the source and this phone. Check the cables and switches on that path.',
  others: '{count} others',
  list: '{head} and {last}',
});
