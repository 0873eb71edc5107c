import LeftOutlined from '@ant-design/icons-svg/es/asn/LeftOutlined';
import RightOutlined from '@ant-design/icons-svg/es/asn/RightOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {
  PdfPageImage,
  type PageImage,
} from '../../../components/pdf/PdfPageImage';
import {Sheet} from '../../../components/sheets/Sheet';
import {SheetButtons} from '../../../components/sheets/SheetButtons';
import {Text} from '../../../components/Text';
import {spacing} from '../../../helpers/tokens';
import {toolMessages} from '../tools/messages';

interface PdfPageSheetProps {
  path: string;
  maxSidePx: number;
  onPick: (image: PageImage) => void;
  /** Also called before onPick. */
  onClose: () => void;
}

export function PdfPageSheet({
  path,
  maxSidePx,
  onPick,
  onClose,
}: PdfPageSheetProps) {
  const {formatMessage} = useIntl();
  const [pageNumber, setPageNumber] = useState(1);
  const [rendered, setRendered] = useState<{
    pageNumber: number;
    image: PageImage;
  }>();
  const pageCount = rendered?.image.pageCount ?? 1;
  const image =
    rendered?.pageNumber === pageNumber ? rendered.image : undefined;

  function pickPage() {
    if (image) {
      onClose();
      onPick(image);
    }
  }

  return (
    <Sheet
      isFullHeight
      title={formatMessage(toolMessages.choosePage)}
      onClose={onClose}
      footer={
        <SheetButtons
          label={formatMessage(toolMessages.usePage)}
          isDisabled={!image}
          onPress={pickPage}
          onCancel={onClose}
        />
      }>
      <View style={styles.page}>
        <PdfPageImage
          path={path}
          pageNumber={pageNumber}
          maxSidePx={maxSidePx}
          onImage={pageImage => setRendered({pageNumber, image: pageImage})}
        />
      </View>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon={LeftOutlined}
            label={formatMessage(toolMessages.previousPage)}
            isDisabled={pageNumber === 1}
            onPress={() => setPageNumber(pageNumber - 1)}
          />
          <Text>
            {formatMessage(toolMessages.pageOf, {pageNumber, pageCount})}
          </Text>
          <IconButton
            icon={RightOutlined}
            label={formatMessage(toolMessages.nextPage)}
            isDisabled={pageNumber === pageCount}
            onPress={() => setPageNumber(pageNumber + 1)}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, marginHorizontal: spacing.lg},
  pager: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
});
