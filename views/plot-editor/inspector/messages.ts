import type {Option} from '../../../components/Option';
import {RUN_PROFILE_IDS, RUN_PROFILES} from '../../../domain/plot/runProfiles';
import {defineScopedMessages, intl} from '../../../helpers/intl';

export const inspectorMessages = defineScopedMessages('plotInspector', {
  showDetails: 'Show details',
  hideDetails: 'Hide details',
  copy: 'Copy',
  copied: 'Copied',
  paste: 'Paste',
  selectedCount: '{count, number} selected',
  distanceAlong: '{distance} along',
  onTruss: 'On truss',
  onPipe: 'On pipe',
  overloadBadge: 'Over 80%',
  looseEnd: 'Loose end',
  cableEnds: '{from} to {to}',
  label: 'Label',
  text: 'Text',
  size: 'Size',
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  fixtureNumber: 'Channel',
  address: 'Address',
  unpatched: 'Unpatched',
  unitNumber: 'Unit',
  color: 'Colour',
  circuit: 'Circuit',
  along: 'Distance along',
  rotation: 'Rotation',
  x: 'Across',
  y: 'Upstage',
  width: 'Width',
  length: 'Length',
  weight: 'Weight',
  power: 'Power',
  unknown: 'Unknown',
  mixed: 'Mixed',
  fromFixtureType: 'From the fixture',
  drawnAs: 'Drawn as',
  layer: 'Layer',
  resetLabel: 'Reset label position',
  addressCard: 'Address card',
  console: 'Console',
  patch: '{count, plural, one {Patch} other {Patch # fixtures}}',
  changeSwing: 'Change swing',
  unlink: 'Unlink',
  type: 'Type',
  shape: 'Shape',
  route: 'Route',
  straight: 'Straight',
  bent: 'Bent',
  curved: 'Curved',
  elbow: 'Right angles',
  trim: 'Trim',
  notSet: 'Not set',
  selfWeight: 'Self-weight',
  typical: 'Typical figure',
  arc: 'Diameter {diameter} · {angle, number}° of arc',
  addCorner: 'Add corner',
  addFixtures: 'Add fixtures',
  runLoadTitle: 'Estimated weight {total}',
  runLoad:
    'Structure {structure}{count, plural, =0 {} one {, # item {attached}} other {, # items {attached}}}. {unknownCount, plural, =0 {} one {Leaves out # item of unknown weight. } other {Leaves out # items of unknown weight. }}Clamps and cable aren’t counted. Have a rigger check the load.',
  vertical: 'Vertical runs',
  cableTooLong: '{name} is usually limited to {limit} a run.',
  volts: 'Voltage',
  breaker: 'Breaker',
  phases: 'Phases',
  singlePhase: 'Single phase',
  threePhase: 'Three phase',
  noLoads: 'Nothing is fed from here yet. Draw power cables from its outlets.',
  powerLoad:
    '{count, plural, one {# load} other {# loads}}, at a power factor of 1{isThreePhase, select, true { and balanced across the phases} other {}}. Have an electrician check it.',
  needsVolts: 'Enter the voltage to see amps.',
  breakerLoad: '{fraction, number, percent} of the {amps, number} A breaker.',
  overload:
    'Above 80%: {fraction, number, percent} of the {amps, number} A breaker.',
  align: 'Align',
  alignLeft: 'Align left',
  alignCenter: 'Align centres',
  alignRight: 'Align right',
  spaceAcross: 'Space evenly across',
  alignTop: 'Align top',
  alignMiddle: 'Align middles',
  alignBottom: 'Align bottom',
  spaceDown: 'Space evenly down',
});

/** Labels each value with the message of the same name. */
export function createOptions<Value extends keyof typeof inspectorMessages>(
  values: readonly Value[],
): Option<Value>[] {
  const getLabel = (name: keyof typeof inspectorMessages) =>
    intl.formatMessage(inspectorMessages[name]);
  return values.map(value => ({value, label: getLabel(value)}));
}

export const PROFILE_OPTIONS = RUN_PROFILE_IDS.map(value => ({
  value,
  label: RUN_PROFILES[value].name,
}));
