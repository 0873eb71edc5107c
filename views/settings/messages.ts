import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('settings', {
  units: 'Units',
  meters: 'Metres',
  feet: 'Feet',
  theme: 'Theme',
  automatic: 'Automatic',
  light: 'Light',
  dark: 'Dark',
  levelDisplay: 'DMX levels',
  decimal: '0–255',
  percent: 'Percent',
  artNetNumbering: 'Show universe 1 is',
  artNetUniverse: 'Art-Net {universe}',
  artNetNumberingHint:
    'Most consoles send universe 1 as Art-Net 0. Match yours, so that live levels get the right fixture names.',
  app: 'App',
  about: 'About Trimheight',
});
