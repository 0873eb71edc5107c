import {createScene, type Scene} from '../Scene';

export const scenes: Scene[] = [
  createScene('toolbox', []),
  createScene('toolbox-first-launch', [], {data: 'empty', network: 'none'}),
  createScene('toolbox-no-current-show', [
    'All shows',
    /^Actions for Winter/,
    'Delete',
    'Back',
  ]),
  createScene('settings', ['Settings']),
  createScene('about', ['Settings', 'About Trimheight']),
  createScene('recovery', [], {storage: 'unreadable'}),
];
