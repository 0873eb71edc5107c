import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../components/Card';
import {Text} from '../../components/Text';
import {spacing, type ColorName} from '../../helpers/tokens';

interface FigureTableProps {
  /** The first row holds the headings. */
  rows: string[][];
  getCellColor: (rowIndex: number, columnIndex: number) => ColorName;
}

export function FigureTable({rows, getCellColor}: FigureTableProps) {
  return (
    <RowGroup>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} accessible style={styles.row}>
          {cells.map((text, columnIndex) => (
            <Text
              key={columnIndex}
              variant={rowIndex === 0 ? 'label' : 'body'}
              color={getCellColor(rowIndex, columnIndex)}
              maxFontSizeMultiplier={1.2}
              style={[styles.cell, columnIndex > 0 && styles.figure]}>
              {text}
            </Text>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  cell: {flex: 1},
  figure: {textAlign: 'right'},
});
