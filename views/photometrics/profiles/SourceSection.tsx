import LinkOutlined from '@ant-design/icons-svg/es/asn/LinkOutlined';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import type {Profile} from '../../../domain/photometrics/profiles';
import {useOpenUrl} from '../../../helpers/useOpenUrl';
import {messages} from '../messages';

const SITE_PATTERN = /^https?:\/\/(?:www\.)?([^/]+)/;

/** Shortens a URL to its host, and leaves a title unchanged. */
function shortenReference(reference: string): string {
  return SITE_PATTERN.exec(reference)?.[1] ?? reference;
}

export function SourceSection({
  profile: {origin, sourceUrl, citedDocument},
}: {
  profile: Profile;
}) {
  const {formatMessage} = useIntl();
  const openUrl = useOpenUrl();
  if (!sourceUrl) {
    return null;
  }
  const site = shortenReference(sourceUrl);
  const citation = citedDocument && shortenReference(citedDocument);
  const texts =
    origin === 'manufacturer' && citation
      ? {title: citation, subtitle: formatMessage(messages.copyAt, {site})}
      : {
          title: site,
          subtitle: citation && formatMessage(messages.cites, {citation}),
        };
  return (
    <Section title={formatMessage(messages.source)}>
      <RowGroup>
        <Row
          {...texts}
          hasChevron
          icon={LinkOutlined}
          onPress={() => openUrl(sourceUrl)}
        />
      </RowGroup>
    </Section>
  );
}
