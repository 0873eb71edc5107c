import {defineScopedMessages, intl} from '../helpers/intl';
import type {Tab} from '../services/Navigator';

const messages = defineScopedMessages('tabs', {
  toolbox: 'Toolbox',
  plots: 'Plots',
  scouts: 'Scouts',
  fixtures: 'Fixtures',
  files: 'Files',
});

export const tabs: Tab[] = [
  {
    screenName: 'Toolbox',
    icon: 'toolbox',
    label: intl.formatMessage(messages.toolbox),
  },
  {
    screenName: 'Plots',
    icon: 'plots',
    label: intl.formatMessage(messages.plots),
  },
  {
    screenName: 'Scouts',
    icon: 'scouts',
    label: intl.formatMessage(messages.scouts),
  },
  {
    screenName: 'Fixtures',
    icon: 'fixtures',
    label: intl.formatMessage(messages.fixtures),
  },
  {
    screenName: 'Files',
    icon: 'files',
    label: intl.formatMessage(messages.files),
  },
];
