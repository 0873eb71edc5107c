import InfoCircleOutlined from '@ant-design/icons-svg/es/asn/InfoCircleOutlined';
import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {RowGroup} from '../../components/Card';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import type {ImportReport} from '../../domain/imports/ImportReport';
import {describeImportError} from '../../helpers/describeImportError';
import {formatNames} from './formatNames';
import {findingAdvice, findingTitles, messages} from './messages';

export function FindingList({report}: {report: ImportReport}) {
  const {patch, findings, unreadableFiles} = report;
  const {formatMessage} = useIntl();

  if (patch.fixtures.length === 0) {
    return (
      <Banner
        tone="warning"
        title={formatMessage(messages.noFixturesTitle)}
        message={formatMessage(messages.noFixtures)}
      />
    );
  }
  if (findings.length === 0) {
    return (
      <Banner
        tone="success"
        title={formatMessage(messages.allClearTitle)}
        message={formatMessage(messages.allClear)}
      />
    );
  }
  return (
    <Section title={formatMessage(messages.attention)}>
      <RowGroup>
        {unreadableFiles.map(({name, error}, index) => (
          <Row
            key={index}
            hasFullTitle
            icon={WarningOutlined}
            iconColor="danger"
            title={formatMessage(messages.unreadableFile, {name})}
            subtitle={describeImportError(error)}
          />
        ))}
        {findings.map(({kind, fixtureCount, names}) => (
          <Row
            key={kind}
            hasFullTitle
            icon={kind === 'unpatched' ? InfoCircleOutlined : WarningOutlined}
            iconColor={kind === 'unpatched' ? 'data' : 'warning'}
            title={formatMessage(findingTitles[kind], {count: fixtureCount})}
            subtitle={[formatNames(names), formatMessage(findingAdvice[kind])]
              .filter(Boolean)
              .join('\n')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
