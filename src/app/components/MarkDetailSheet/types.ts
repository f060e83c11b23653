import type { MarkKey } from '../../../usecases/attendanceService';
import type { MarkDetail } from '../../../usecases/chartService';

export type EditableField = 'status' | 'arrival' | 'note';
export type EditorProps = { markKey: MarkKey; detail: MarkDetail; onClose: () => void };
