import MinusCircleOutlined from '@ant-design/icons-svg/es/asn/MinusCircleOutlined';
import {useIntl} from 'react-intl';
import {getGelTitle, type Gel} from '../../domain/gels/gels';
import {Card, RowGroup} from '../Card';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {Text} from '../Text';
import {GelSwatch} from './GelSwatch';
import {describeGel} from './gelText';
import {messages} from './messages';

interface GelStackProps {
  gels: readonly Gel[];
  emptyMessage: string;
  /** Receives the ids that remain after a removal. */
  onChange: (gelIds: string[]) => void;
}

export function GelStack({gels, emptyMessage, onChange}: GelStackProps) {
  const {formatMessage} = useIntl();
  const removeGel = (removedIndex: number) =>
    onChange(
      gels.filter((_, index) => index !== removedIndex).map(gel => gel.id),
    );

  if (gels.length === 0) {
    return (
      <Card>
        <Text variant="paragraph" color="textMuted">
          {emptyMessage}
        </Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {gels.map((gel, index) => (
        <Row
          key={index}
          title={getGelTitle(gel)}
          subtitle={describeGel(gel)}
          leading={<GelSwatch gels={[gel]} />}
          accessory={
            <IconButton
              icon={MinusCircleOutlined}
              color="textMuted"
              label={formatMessage(messages.remove, {name: getGelTitle(gel)})}
              onPress={() => removeGel(index)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
