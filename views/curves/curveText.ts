import type {Curve} from '../../domain/curves/records';
import {getAttributeLabel} from '../../domain/fixtures/attributes';
import type {FixtureType} from '../../domain/fixtures/FixtureType';

/** Returns text such as "Quad Par 12 · Dimmer". */
export function describeCurveChannel(
  curve: Curve,
  fixtureType: FixtureType | undefined,
): string {
  return [fixtureType?.name, getAttributeLabel(curve.parameter)]
    .filter(Boolean)
    .join(' · ');
}
