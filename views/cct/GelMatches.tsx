import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {GelSwatch} from '../../components/gels/GelSwatch';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {findGelMatches, getResultKelvin} from '../../domain/cct/gelMatches';
import {getGelTitle, type Gel} from '../../domain/gels/gels';
import {describeStack} from './describeStack';
import {messages} from './messages';

interface GelMatchesProps {
  sourceKelvin: number;
  miredShift: number;
  brand: Gel['brand'];
  onChoose: (gels: Gel[]) => void;
}

export function GelMatches({
  sourceKelvin,
  miredShift,
  brand,
  onChoose,
}: GelMatchesProps) {
  const {formatMessage} = useIntl();
  const matches = findGelMatches(miredShift, brand);
  const groupNames = (['singles', 'pairs'] as const).filter(
    name => matches[name].length > 0,
  );

  function renderMatch(gels: Gel[]) {
    const isPair = gels.length > 1;
    const title = isPair
      ? gels.map(gel => gel.id).join(' + ')
      : getGelTitle(gels[0]);
    const namesLine = isPair
      ? `${gels.map(gel => gel.name).join(' + ')}\n`
      : '';
    const kelvin = getResultKelvin(sourceKelvin, gels);
    return (
      <Row
        key={title}
        title={title}
        subtitle={namesLine + describeStack(gels)}
        value={formatMessage(
          kelvin === null ? messages.offScale : messages.kelvinValue,
          {kelvin},
        )}
        leading={<GelSwatch gels={gels} />}
        onPress={() => onChoose(gels)}
      />
    );
  }

  return (
    <>
      {groupNames.map(name => (
        <Section key={name} title={formatMessage(messages[name])}>
          <RowGroup>{matches[name].map(renderMatch)}</RowGroup>
        </Section>
      ))}
      {groupNames.length > 0 && (
        <Text variant="caption" color="textMuted">
          {formatMessage(messages.gelSource)}
        </Text>
      )}
    </>
  );
}
