import {defineScopedMessages} from '../../../helpers/intl';

export const messages = defineScopedMessages('scouts.markup', {
  scroll: 'Scroll',
  pen: 'Pen',
  highlighter: 'Highlight',
  arrow: 'Arrow',
  eraser: 'Eraser',
  color: 'Colour',
  red: 'Red',
  amber: 'Amber',
  green: 'Green',
  blue: 'Blue',
  magenta: 'Magenta',
  width: 'Width',
  thin: 'Thin',
  medium: 'Medium',
  thick: 'Thick',
});
