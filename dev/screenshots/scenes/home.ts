import type {Scene} from '../Scene';

export const scenes: Scene[] = [
  {name: 'toolbox'},
  {name: 'toolbox-first-launch', query: {data: 'empty', network: 'none'}},
  {name: 'settings', prepare: ({tap}) => tap('Settings')},
  {
    name: 'about',
    async prepare({tap}) {
      await tap('Settings');
      await tap('About Trimheight');
    },
  },
  {name: 'recovery', query: {storage: 'unreadable'}},
];
