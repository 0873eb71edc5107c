import {createIntl} from 'react-intl';

test('asks the engine for its locales once for any number of messages', () => {
  const engineLookup = jest.spyOn(Intl.NumberFormat, 'supportedLocalesOf');
  require('./cacheLocaleLookups');
  const intl = createIntl({locale: 'en-GB', defaultLocale: 'en-GB'});

  for (const id of ['Save', 'Cancel', 'Delete']) {
    intl.formatMessage({id, defaultMessage: id});
  }

  expect(engineLookup).toHaveBeenCalledTimes(1);
});
