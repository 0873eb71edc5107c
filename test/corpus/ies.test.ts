import {analyzeIes} from '../../formats/ies/analyzeIes';
import {isIesFile} from '../../formats/ies/isIesFile';
import {readIes} from '../../formats/ies/readIes';
import {readCorpusFile, readCorpusJson} from './corpus';

interface ExpectedFile {
  peakCandela: number;
  sections: Record<
    string,
    {beamAngleDeg: number | null; fieldAngleDeg: number | null}
  >;
}

const matchFigure = (value: number | null) =>
  value === null ? undefined : expect.closeTo(value, 1);

describe.each(
  Object.entries(
    readCorpusJson<Record<string, ExpectedFile>>('ies/expected.json'),
  ),
)('%s', (fileName, expected) => {
  const bytes = readCorpusFile(`ies/${fileName}`);

  test('is identified by its content', () => {
    expect(isIesFile(bytes)).toBe(true);
  });

  test('has the expected peak and angles', () => {
    const [mainSection, crossSection] = Object.values(expected.sections);

    expect(analyzeIes(readIes(bytes)).output).toMatchObject({
      candela: matchFigure(expected.peakCandela),
      beamAngleDeg: matchFigure(mainSection.beamAngleDeg),
      fieldAngleDeg: matchFigure(mainSection.fieldAngleDeg),
      crossBeamAngleDeg: matchFigure(crossSection.beamAngleDeg),
      crossFieldAngleDeg: matchFigure(crossSection.fieldAngleDeg),
    });
  });
});
