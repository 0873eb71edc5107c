import type {FixtureType} from '../fixtures/FixtureType';
import catalog from './catalog.json';
import type {LightOutput} from './LightOutput';

/** Only `manufacturer` figures were read from the maker's own document. */
export type ProfileOrigin =
  'manufacturer' | 'unchecked' | 'meter' | 'ies' | 'fixture';

/** A light that the solver can use, from any origin. */
export interface Profile {
  id: string;
  name: string;
  detail: string;
  origin: ProfileOrigin;
  output: LightOutput;
  /** Where a catalog entry's figures were read. */
  sourceUrl?: string;
  /** The title or URL of the document that the source names. */
  citedDocument?: string;
  caveats?: ('sourcesDisagree' | 'distanceRescaled')[];
}

export function getProfileTitle({name, detail}: Profile): string {
  return [name, detail].filter(Boolean).join(' · ');
}

export function listCatalogProfiles(): Profile[] {
  return catalog as Profile[];
}

/** Spreads the declared flux evenly over the beam's cone. Returns null without both figures. */
export function createFixtureProfile({
  id,
  manufacturer,
  name,
  revision,
  beam,
}: FixtureType): Profile | null {
  if (!beam?.luminousFluxLumens || !beam.beamAngleDeg) {
    return null;
  }
  const solidAngle =
    2 * Math.PI * (1 - Math.cos((beam.beamAngleDeg * Math.PI) / 360));
  return {
    id,
    name: `${manufacturer} ${name}`.trim(),
    detail: revision,
    origin: 'fixture',
    output: {
      candela: beam.luminousFluxLumens / solidAngle,
      beamAngleDeg: beam.beamAngleDeg,
      fieldAngleDeg: beam.fieldAngleDeg ?? undefined,
      kelvin: beam.colorTemperatureKelvin ?? undefined,
    },
  };
}
