import QuestionCircleOutlined from '@ant-design/icons-svg/es/asn/QuestionCircleOutlined';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {FixtureIcon} from '../../components/fixtures/FixtureIcon';
import {IconTile} from '../../components/IconTile';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import type {TypeUsage} from '../../domain/imports/ImportReport';
import {getTypeName, type PatchFixture} from '../../domain/patch/PatchFixture';
import {messages} from './messages';

const MAX_ROW_COUNT = 30;

export function EquipmentList({usages}: {usages: TypeUsage[]}) {
  const {formatMessage} = useIntl();
  const hiddenCount = usages.length - MAX_ROW_COUNT;

  function describeMakeAndMode({
    entry,
    fixtureType,
    footprint,
  }: PatchFixture): string {
    const footprintText =
      footprint === null
        ? formatMessage(messages.unknownFootprint)
        : formatMessage(messages.footprint, {count: footprint});
    return [fixtureType?.manufacturer, entry.modeName.trim(), footprintText]
      .filter(Boolean)
      .join(' · ');
  }

  if (usages.length === 0) {
    return null;
  }
  return (
    <Section
      title={formatMessage(messages.equipment)}
      footer={
        hiddenCount > 0
          ? formatMessage(messages.moreTypes, {count: hiddenCount})
          : undefined
      }>
      <RowGroup>
        {usages.slice(0, MAX_ROW_COUNT).map(({fixture, fixtureCount}) => (
          <Row
            key={fixture.entry.id}
            leading={
              fixture.fixtureType ? (
                <FixtureIcon type={fixture.fixtureType} />
              ) : (
                <IconTile icon={QuestionCircleOutlined} color="warning" />
              )
            }
            title={getTypeName(fixture) || formatMessage(messages.noType)}
            subtitle={describeMakeAndMode(fixture)}
            value={formatMessage(messages.quantity, {count: fixtureCount})}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
