import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Cell, isSeat, type SeatCell } from '../../../entities/layout';
import { paintCells, parseGridSize, resizeLayout, setSeatNumber, suggestLayout } from '../../../entities/layoutEditing';
import type { SeatingPlan } from '../../../usecases/seatingService';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { CONTENT_COLUMN } from '../../styles/metrics';
import { EditorGrid } from './EditorGrid';
import { SaveRoomBar } from './SaveRoomBar';
import { SeatNumberSheet } from './SeatNumberSheet';
import { SizeStepper } from './SizeStepper';
import { type EditorTool, ToolPalette } from './ToolPalette';

export const LayoutEditor = ({ plan }: { plan: SeatingPlan }): ReactNode => {
  const [initialLayout] = useState(() => plan.layout ?? suggestLayout(plan.students.length));
  // The size is applied on top of the painted layout, so typing "12" does not crop the room at "1".
  const [paintedLayout, setPaintedLayout] = useState(initialLayout);
  const [rowsText, setRowsText] = useState(String(initialLayout.rows));
  const [columnsText, setColumnsText] = useState(String(initialLayout.cols));
  const [tool, setTool] = useState<EditorTool>({ kind: 'Aisle', target: 'Cell' });
  const [renumberedSeat, setRenumberedSeat] = useState<SeatCell | null>(null);

  const rowCount = parseGridSize(rowsText);
  const columnCount = parseGridSize(columnsText);
  const layout = useMemo(
    () => resizeLayout(paintedLayout, rowCount ?? paintedLayout.rows, columnCount ?? paintedLayout.cols),
    [paintedLayout, rowCount, columnCount],
  );
  const hasChanges =
    paintedLayout !== initialLayout || rowCount !== initialLayout.rows || columnCount !== initialLayout.cols;

  const applyTool = useCallback(
    (cell: Cell) => {
      if (tool.target !== 'Seat number') setPaintedLayout(paintCells(layout, cell, tool.target, tool.kind));
      else if (isSeat(cell)) setRenumberedSeat(cell);
    },
    [layout, tool],
  );

  return (
    <>
      <View style={styles.sizes}>
        <SizeStepper label="Rows" text={rowsText} onChangeText={setRowsText} />
        <SizeStepper label="Columns" text={columnsText} onChangeText={setColumnsText} />
      </View>
      <EditorGrid layout={layout} onCellPress={applyTool} />
      <SaveRoomBar plan={plan} layout={layout} isSizeValid={rowCount !== null && columnCount !== null}>
        <ToolPalette tool={tool} onChange={setTool} />
      </SaveRoomBar>
      {renumberedSeat && (
        <SeatNumberSheet
          layout={layout}
          seat={renumberedSeat}
          onSubmit={(seatNo) => setPaintedLayout(setSeatNumber(layout, renumberedSeat, seatNo))}
          onClose={() => setRenumberedSeat(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </>
  );
};

const styles = StyleSheet.create({ sizes: { ...CONTENT_COLUMN, flexDirection: 'row' } });
