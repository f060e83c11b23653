import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

type Props = { title: string; message: string; retryLabel?: string; onRetry: () => unknown };

export const FailureState = ({ title, message, retryLabel = 'Try again', onRetry }: Props): ReactNode => (
  <EmptyState icon={CircleAlert} tone="error" title={title} message={message}>
    <ActionButton label={retryLabel} onPress={onRetry} />
  </EmptyState>
);
