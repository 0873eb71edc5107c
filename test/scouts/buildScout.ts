import type {Mark} from '../../domain/scout/markup/Mark';
import type {Scout} from '../../domain/scout/records';
import {
  createBlock,
  createScout,
  createTab,
  type NewBlock,
} from '../../domain/scout/scouts';

/** Returns a scout with these tabs and blocks, as a batch to save. */
export function buildScout(
  blocksByTab: Record<string, NewBlock[]>,
  fields: Partial<Scout> = {},
) {
  const createdAt = new Date(2027, 0, 9, 10, 42).getTime();
  const scout = createScout({
    title: 'Mill Street Loft',
    createdAt,
    tabs: Object.keys(blocksByTab).map(createTab),
    ...fields,
  });
  const tabs = scout.tabs.map(({id}) => ({scoutId: scout.id, tabId: id}));
  const blocks = Object.values(blocksByTab).flatMap((contents, tabIndex) =>
    contents.map((content, order) =>
      createBlock({...content, ...tabs[tabIndex], order, createdAt}),
    ),
  );
  return {scout, tabs, blocks, records: {scouts: [scout], scoutBlocks: blocks}};
}

export function buildText(body: string, markup: Mark[] = []): NewBlock {
  return {kind: 'text', body, markup};
}

export const PHOTO_PATH = 'files/photo.jpg';

export function buildPhoto(body = '', aspectRatio = 2) {
  return {
    kind: 'photo',
    body,
    filePath: PHOTO_PATH,
    thumbnailFilePath: PHOTO_PATH,
    aspectRatio,
  } satisfies NewBlock;
}

export function buildMemo(body = ''): NewBlock {
  return {
    kind: 'memo',
    body,
    filePath: 'files/memo.wav',
    durationMs: 48_000,
    waveform: [0.2, 0.8],
    transcriptionFailure: null,
  };
}
