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
  'gels.title': 'Gel and photometric figures',
  'gels.text':
    'From LEE Filters, Rosco and each fixture’s named source. Gel data collected by color-filter-sds.',
  'timeZones.title': 'Time zones',
  'timeZones.text': '© OpenStreetMap contributors, under the ODbL.',
  'font.title': 'Roboto',
  'font.text':
    'The typeface of exported PDFs, under the SIL Open Font Licence.',
  'pdfJs.title': 'PDF.js',
  'pdfJs.text': 'Copyright Mozilla Foundation, under the Apache 2.0 licence.',
  'sun.title': 'SunCalc',
  'sun.text': 'Sun positions, under the BSD 2-Clause licence.',
});
