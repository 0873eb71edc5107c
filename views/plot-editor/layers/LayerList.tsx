import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import countBy from 'lodash-es/countBy';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../../components/Card';
import {NameSheet} from '../../../components/forms/NameSheet';
import {Row} from '../../../components/Row';
import {ListHeader} from '../../../components/Section';
import {addLayer} from '../../../domain/plot/edits/layers';
import {createLayer} from '../../../domain/plot/records';
import {commonMessages} from '../../../helpers/messages';
import type {EditorProps} from '../Editor';
import {messages} from '../messages';
import {LayerRow} from './LayerRow';
import {layerMessages} from './messages';

/** The front layer comes first. */
export function LayerList({
  editor,
  hasHeading,
}: EditorProps & {hasHeading?: boolean}) {
  const {formatMessage} = useIntl();
  const {layers, elements} = editor.plot;
  const elementCounts = useMemo(
    () => countBy(elements, element => element.layerId),
    [elements],
  );
  const [isAdding, setIsAdding] = useState(false);

  function addNamedLayer(name: string) {
    const layer = createLayer(name);
    editor.edit(plot => addLayer(plot, layer));
    editor.setActiveLayerId(layer.id);
  }

  return (
    <>
      {hasHeading && <ListHeader title={formatMessage(messages.layers)} />}
      <RowGroup>
        {[...layers].reverse().map(layer => (
          <LayerRow
            key={layer.id}
            editor={editor}
            layer={layer}
            elementCount={elementCounts[layer.id] ?? 0}
          />
        ))}
        <Row
          icon={PlusOutlined}
          iconColor="accent"
          title={formatMessage(layerMessages.add)}
          titleColor="accent"
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {isAdding && (
        <NameSheet
          title={formatMessage(layerMessages.add)}
          submitLabel={formatMessage(commonMessages.create)}
          onSubmit={addNamedLayer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
