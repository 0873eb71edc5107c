import {execFileSync} from 'node:child_process';
import {operations} from './operations';

// Node has globals that Hermes lacks, so a use of one passes every other test.

let hermesResults: Record<string, unknown>;

/** The last bits of a trigonometric result depend on the engine's math library. */
function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toPrecision(12)) : value;
}

beforeAll(() => {
  // Metro runs in its own process, outside Jest's module registry and Babel settings.
  const output = execFileSync(
    'npx',
    ['tsx', require.resolve('./printResults')],
    {encoding: 'utf8', env: {...process.env, NODE_ENV: 'production'}},
  );
  hermesResults = JSON.parse(output, roundNumber);
});

test.each(Object.keys(operations))(
  '%s gives the same result on Hermes as on Node',
  async name => {
    const expected = JSON.parse(
      JSON.stringify(await operations[name]()),
      roundNumber,
    );

    expect(hermesResults[name]).toEqual(expected);
  },
);
