import {createSample} from '../../dev/samples/plots.sample';
import {createRun, createSymbol} from '../../domain/plot/elements';
import {createTask} from '../../domain/tasks/Task';
import {buildPlot} from '../../test/plotBuilders';
import {validateRecord} from './validateRecord';

const ORIGIN = {x: 0, y: 0};

function validatePlot(plot: unknown) {
  return validateRecord(
    'plots',
    JSON.parse(JSON.stringify(plot)),
    createTask(),
  );
}

test.each(createSample().plots!)(
  'accepts the sample plot $name',
  async plot => {
    await expect(validatePlot(plot)).resolves.toBeUndefined();
  },
);

test.each([
  {x: '1'},
  {type: 'script'},
  {layerId: 'missing'},
  {attachedRunId: 'missing'},
  {widthMeters: 0},
])('rejects an element with %j', async changes => {
  const plot = buildPlot([createSymbol({symbolId: 'par', ...ORIGIN})]);

  await expect(
    validatePlot({...plot, elements: [{...plot.elements[0], ...changes}]}),
  ).rejects.toThrow(Object.keys(changes)[0]);
});

test('rejects a curved run with two points', async () => {
  const plot = buildPlot([createRun({points: [ORIGIN, {x: 9, y: 0}]})]);

  await expect(
    validatePlot({
      ...plot,
      elements: [{...plot.elements[0], runShape: 'curved'}],
    }),
  ).rejects.toThrow('3 points');
});
