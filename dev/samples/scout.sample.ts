import range from 'lodash-es/range';
import {createStoredPath} from '../../domain/files/paths';
import {movePoint, ORIGIN, type Point} from '../../domain/plot/geometry/point';
import {mergeBatches, type RecordBatch} from '../../domain/records/tables';
import {formatIsoDate, shiftDate} from '../../domain/scout/dates';
import type {Mark, Stroke} from '../../domain/scout/markup/Mark';
import {INK_COLORS, INK_WIDTHS} from '../../domain/scout/markup/tools';
import type {Scout} from '../../domain/scout/records';
import {
  createBlock,
  createScout,
  createTab,
  type NewBlock,
} from '../../domain/scout/scouts';
import {STORED_WAVEFORM_LENGTH} from '../../domain/scout/waveform';
import type {Services} from '../../services/Services';
import {encodeJpeg} from '../stand-ins/media/canvas';
import {drawLocation, type LocationName} from '../stand-ins/media/drawLocation';
import {createHum, getSimulatedLevel} from '../stand-ins/media/memos';

const MEMO_DURATION_MS = 19_000;
const CAPTURE_INTERVAL_MS = 3 * 60_000;

const KITCHEN_NOTE =
  'Day interior, two looks. Key through the left window, lift needs a street permit.';
const KITCHEN_TRANSCRIPT =
  "Two M18s outside the window. Panel is in the basement, two hundred amp three phase. Um, we can't hang anything from the beams, and the ceiling is three point six metres. Sun leaves the windows around two thirty. Remember to book the scissor lift.";
const POWER_NOTE =
  '# Tie-in\n• 200 A three-phase, camlocks fitted\n• 45 m of feeder to the kitchen\n# Before the day\n✓ Meet the house electrician\n☐ Order cable ramps for the yard';

function createRing(
  center: Point,
  radii: Point,
  anchorIndex: number | null = null,
): Stroke {
  const points = range(-100, 290, 10).map(angleDeg => {
    const {x, y} = movePoint(ORIGIN, angleDeg, 1 + angleDeg / 4000);
    return {x: center.x + x * radii.x, y: center.y + y * radii.y};
  });
  return {
    kind: 'pen',
    color: INK_COLORS.red,
    width: INK_WIDTHS[anchorIndex === null ? 'medium' : 'thin'],
    anchorIndex,
    points,
  };
}

function createArrow(color: string, ...points: Point[]): Stroke {
  return {
    kind: 'arrow',
    color,
    width: INK_WIDTHS.medium,
    anchorIndex: null,
    points,
  };
}

function createScoutRecords(
  fields: Pick<Scout, 'title' | 'date'> & Partial<Scout>,
  blocksByTab: Record<string, NewBlock[]>,
): RecordBatch {
  const createdAt = Date.parse(`${fields.date}T10:39`);
  const scout = createScout({
    ...fields,
    createdAt,
    tabs: Object.keys(blocksByTab).map(createTab),
  });
  const scoutBlocks = scout.tabs
    .flatMap(tab =>
      blocksByTab[tab.name].map(content => ({...content, tabId: tab.id})),
    )
    .map((content, order) =>
      createBlock({
        ...content,
        scoutId: scout.id,
        order,
        createdAt: createdAt + order * CAPTURE_INTERVAL_MS,
      }),
    );
  return {scouts: [scout], scoutBlocks};
}

export async function createSample({
  clock,
  fileStore,
}: Services): Promise<RecordBatch> {
  async function storeBytes(extension: string, bytes: Uint8Array) {
    const path = createStoredPath(extension);
    await fileStore.writeFile(path, bytes);
    return path;
  }

  async function createPhoto(
    name: LocationName,
    body: string,
    markup: Mark[] = [],
  ): Promise<NewBlock> {
    const canvas = drawLocation(name);
    const filePath = await storeBytes('jpg', encodeJpeg(canvas));
    return {
      kind: 'photo',
      body,
      markup,
      filePath,
      thumbnailFilePath: filePath,
      aspectRatio: canvas.width / canvas.height,
    };
  }

  const today = formatIsoDate(clock.getTimeMs());
  const street = await createPhoto('street', 'Loading door from the street');
  const siteRules = new TextEncoder().encode(
    'No haze without the fire marshal.\n',
  );
  const loft = createScoutRecords(
    {
      title: 'Mill Street Loft',
      location: 'Bermondsey',
      date: today,
      coordinates: {latitudeDeg: 51.5014, longitudeDeg: -0.0724},
    },
    {
      Kitchen: [
        {
          kind: 'text',
          body: KITCHEN_NOTE,
          markup: [
            {
              kind: 'textHighlight',
              color: INK_COLORS.amber,
              start: KITCHEN_NOTE.indexOf('lift'),
              end: KITCHEN_NOTE.length - 1,
            },
          ],
        },
        await createPhoto('kitchen', 'South wall', [
          createRing({x: 0.235, y: 0.25}, {x: 0.17, y: 0.19}),
          createArrow(INK_COLORS.amber, {x: 0.3, y: 0.3}, {x: 0.66, y: 0.5}),
        ]),
        {
          kind: 'memo',
          body: KITCHEN_TRANSCRIPT,
          filePath: await storeBytes('wav', createHum(MEMO_DURATION_MS)),
          durationMs: MEMO_DURATION_MS,
          waveform: range(
            0,
            MEMO_DURATION_MS,
            MEMO_DURATION_MS / STORED_WAVEFORM_LENGTH,
          ).map(getSimulatedLevel),
          transcriptionFailure: null,
        },
      ],
      Stairwell: [
        await createPhoto('stairwell', 'Half landing, north light', [
          createArrow(INK_COLORS.blue, {x: 0.15, y: 0.6}, {x: 0.4, y: 0.4}),
        ]),
        {kind: 'text', body: 'Too narrow for the dolly. Carry everything up.'},
      ],
      Power: [
        {
          kind: 'text',
          body: POWER_NOTE,
          markup: [
            createRing(
              ORIGIN,
              {x: 0.115, y: 0.038},
              POWER_NOTE.indexOf('camlocks'),
            ),
          ],
        },
        await createPhoto('panel', 'Basement panel', [
          createRing({x: 0.79, y: 0.42}, {x: 0.15, y: 0.1}),
        ]),
        {kind: 'plot', plotId: 'sample-plot-power', body: 'Loft power'},
        {
          kind: 'file',
          body: 'Site rules.txt',
          filePath: await storeBytes('txt', siteRules),
          sizeBytes: siteRules.length,
        },
      ],
    },
  );
  const yard = createScoutRecords(
    {title: 'Foundry Yard', location: 'Deptford', date: shiftDate(today, -6)},
    {Exterior: [street]},
  );
  return mergeBatches(loft, yard);
}
