import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  fillTemplate,
  findPlaceholderError,
  getPlaceholderValues,
  type NoticeText,
} from '../../entities/emailTemplate';
import type { CourseSection } from '../../entities/section';
import type { StudentStanding } from '../../entities/standing';
import { usePalette } from '../contexts/PaletteContext';
import { GUTTER } from '../styles/metrics';
import { AppText } from './AppText';

/** Without a `recipient`, the placeholders stay as typed. */
type Props = { template: NoticeText; courseSection: CourseSection; recipient: StudentStanding | undefined };

export const NoticePreview = ({ template, courseSection, recipient }: Props): ReactNode => {
  const palette = usePalette();
  const errorMessage = findPlaceholderError(template);
  const { subject, body } = recipient
    ? fillTemplate(template, getPlaceholderValues(courseSection, recipient))
    : template;
  return (
    <View testID="notice-preview" style={[styles.preview, { backgroundColor: palette.raised }]}>
      {errorMessage ? (
        <AppText role="alert" variant="label" tone="error">
          {errorMessage}
        </AppText>
      ) : null}
      <AppText variant="action">{subject}</AppText>
      <AppText variant="small">{body}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { gap: 10, marginHorizontal: GUTTER, marginVertical: 8, padding: 14, borderRadius: 8 },
});
