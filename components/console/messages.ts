import {defineScopedMessages} from '../../helpers/intl';

export const lookMessages = defineScopedMessages('looks', {
  presets: 'Presets',
  color: 'Colour',
  position: 'Position',
  beam: 'Beam',
  intensity: 'Intensity',
  control: 'Control',
  effects: 'Effects',
  lookKind: 'Kind of look',
  sine: 'Sine',
  ramp: 'Ramp',
  step: 'Step',
  fixtureCount: '{count, plural, one {# fixture} other {# fixtures}}',
  noLevels: 'All out',
  effectCount: '{count, plural, one {# effect} other {# effects}}',
  effectSummary: '{target} · {waveform} · {rate}\u00A0BPM',
  actions: 'Actions for {name}',
  openConsole: 'Open Console',
  'presets.emptyTitle': 'No presets yet',
  'presets.emptyMessage':
    'Set the stage in the console, then record it as a one-tap look.',
  'color.emptyTitle': 'No colour palettes yet',
  'color.emptyMessage':
    'Select fixtures in the console, mix a colour and record it.',
  'position.emptyTitle': 'No position palettes yet',
  'position.emptyMessage':
    'Select moving lights in the console, focus them and record the position.',
  'beam.emptyTitle': 'No beam palettes yet',
  'beam.emptyMessage':
    'Select fixtures in the console, set gobo, zoom and focus, and record them.',
  'effects.emptyTitle': 'No effects yet',
  'effects.emptyMessage':
    'Select fixtures in the console and add an effect. It moves around the levels that are up.',

  noCuesTitle: 'No cues yet',
  noCuesMessage: 'Set the stage in the console, then record it as a cue.',
  fade: '{seconds, plural, =0 {Snap} other {# s fade}}',
  editCue: 'Edit cue',
  fadeTime: 'Fade time',
  seconds: 's',
  cueNumber: 'Number in the list',
  moveUp: 'Move up',
  moveDown: 'Move down',
});
