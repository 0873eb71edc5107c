import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import DisconnectOutlined from '@ant-design/icons-svg/es/asn/DisconnectOutlined';
import PlusCircleOutlined from '@ant-design/icons-svg/es/asn/PlusCircleOutlined';
import QuestionCircleOutlined from '@ant-design/icons-svg/es/asn/QuestionCircleOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {FixturePicker} from '../../components/fixtures/FixturePicker';
import {
  describeModeFootprint,
  getModeLabel,
} from '../../components/fixtures/fixtureText';
import {IconButton} from '../../components/IconButton';
import {List} from '../../components/List';
import {Row, type RowProps} from '../../components/Row';
import {findMode, getFixtureTypeTitle} from '../../domain/fixtures/FixtureType';
import {
  getListedTitle,
  type TypeGroup,
  type TypeMatch,
  type TypeMatches,
} from '../../formats/patch-list/matchTypes';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

const UNRESOLVED_PROPS: Partial<RowProps> = {
  icon: QuestionCircleOutlined,
  iconColor: 'warning',
  subtitleColor: 'warning',
};

function getMatchProps(match: TypeMatch | undefined): Partial<RowProps> {
  if (!match) {
    return {
      ...UNRESOLVED_PROPS,
      subtitle: intl.formatMessage(messages.notMatched),
    };
  }
  const name = getFixtureTypeTitle(match.fixtureType);
  const mode = findMode(match.fixtureType, match.modeName);
  if (!mode) {
    return {
      ...UNRESOLVED_PROPS,
      subtitle: intl.formatMessage(messages.modeNotMatched, {name}),
    };
  }
  const footprint = describeModeFootprint(match.fixtureType, mode);
  return match.isNew
    ? {
        icon: PlusCircleOutlined,
        iconColor: 'data',
        subtitle: intl.formatMessage(messages.newType, {footprint}),
      }
    : {
        icon: CheckCircleOutlined,
        iconColor: 'success',
        subtitle: `${name} · ${getModeLabel(mode)} · ${footprint}`,
      };
}

interface TypeMatcherProps {
  groups: TypeGroup[];
  matches: TypeMatches;
  onChange: (groupKey: string, match: TypeMatch | undefined) => void;
}

export function TypeMatcher({groups, matches, onChange}: TypeMatcherProps) {
  const {formatMessage} = useIntl();
  const [editedKey, setEditedKey] = useState<string | null>(null);

  function renderGroup({item: group}: {item: TypeGroup}) {
    const match = matches[group.key];
    const title = [
      getListedTitle(group) || formatMessage(messages.noType),
      group.modeName,
    ]
      .filter(Boolean)
      .join(' · ');
    return (
      <Row
        {...getMatchProps(match)}
        hasFullTitle
        title={title}
        value={formatMessage(messages.quantity, {count: group.fixtureCount})}
        hasChevron={!match}
        onPress={() => setEditedKey(group.key)}
        accessory={
          match && (
            <IconButton
              icon={DisconnectOutlined}
              color="textMuted"
              label={formatMessage(messages.clearMatch, {name: title})}
              onPress={() => onChange(group.key, undefined)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <List
        data={groups}
        keyExtractor={group => group.key}
        renderItem={renderGroup}
      />
      {editedKey !== null && (
        <FixturePicker
          canAddTypes
          onPick={(fixtureType, mode) =>
            onChange(editedKey, {fixtureType, modeName: mode.name})
          }
          onClose={() => setEditedKey(null)}
        />
      )}
    </>
  );
}
