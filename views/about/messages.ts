import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('about', {
  title: 'About',
  version: 'Version {version}',
  summary:
    'A toolkit for lighting crews. Your work stays on this device unless you share it or turn on sync.',
  credits: 'Credits',
  'gdtf.title': 'Powered by GDTF',
  'gdtf.text': 'GDTF and MVR are open standards: DIN SPEC 15800 and 15801.',
  'artNet.title': 'Art-Net™',
  'artNet.text': 'Art-Net™ Designed by and Copyright Artistic Licence',
  'sacn.title': 'sACN',
  'sacn.text': 'ANSI E1.31 is a standard of ESTA.',
  'icons.title': 'Ant Design Icons',
  'icons.text': 'Copyright Ant UED, under the MIT licence.',
});
