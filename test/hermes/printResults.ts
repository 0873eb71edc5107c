import {runOnHermes} from '../../bench/hermes/runOnHermes';

runOnHermes(require.resolve('./operations')).then(results =>
  console.log(JSON.stringify(results)),
);
