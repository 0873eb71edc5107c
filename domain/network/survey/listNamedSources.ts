import type {SurveyResult} from './Survey';

/** ArtDmx carries no name, so such a source takes the name of its device. */
export function listNamedSources({
  sources,
  devices,
}: Pick<SurveyResult, 'sources' | 'devices'>) {
  const namesByAddress = new Map(devices.map(({ip, name}) => [ip, name]));
  return sources.map(source => ({
    ...source,
    name: source.name || (namesByAddress.get(source.address) ?? ''),
  }));
}
