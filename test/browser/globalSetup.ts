import {buildPreview} from '../../dev/browser/buildPreview';

export default function setUpBrowserTests(): void {
  buildPreview('development');
}
