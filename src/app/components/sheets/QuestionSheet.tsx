import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../styles/metrics';
import { ActionButton, type ActionButtonProps } from '../ActionButton';
import { Paragraph } from '../Paragraph';
import { ScrollContent } from '../ScrollContent';
import { Sheet } from './Sheet';

export type QuestionSheetProps = {
  title: string;
  message: string;
  answers: ActionButtonProps[];
  closeLabel?: string;
  onClose: () => void;
  /** Rendered between the message and the answers. */
  children?: ReactNode;
};

/** The close action is the bottom button, so a double tap on the button that opened the sheet gives no answer. */
export const QuestionSheet = ({
  message,
  answers,
  closeLabel = 'Cancel',
  children,
  ...sheetProps
}: QuestionSheetProps): ReactNode => (
  <Sheet {...sheetProps} closeLabel={null}>
    <ScrollContent>
      <Paragraph>{message}</Paragraph>
      {children}
      <View style={styles.answers}>
        {answers.map((answer) => (
          <ActionButton key={answer.label} {...answer} />
        ))}
        <ActionButton variant="outlined" tone="secondary" label={closeLabel} onPress={sheetProps.onClose} />
      </View>
    </ScrollContent>
  </Sheet>
);

const styles = StyleSheet.create({ answers: { gap: 10, marginHorizontal: GUTTER, marginTop: 12 } });
